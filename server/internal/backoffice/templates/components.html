{{define "icon" -}}
<svg class="icon" aria-hidden="true"><use href="{{print (getStaticURL "icons.svg") "#" .}}"/></svg>
{{- end}}

{{define "severityIcon" -}}
{{if eq . "success"}}{{template "icon" "checkmark-circle"}}{{else}}{{template "icon" "alert-circle"}}{{end}}
{{- end}}

{{/* Takes a status. Its text is the message status.STATUS, and the style sheet gives its colour. */}}
{{define "status"}}<span class="tag status-{{.}}">{{t (printf "status.%s" .)}}</span>{{end}}

{{/* Takes a locale.Text. */}}
{{define "bilingual"}}{{localize .}}{{with getOtherText .}} <small>{{.}}</small>{{end}}{{end}}

{{/* Takes the KEY of the messages empty.KEY.title and empty.KEY.text, which is usually a section. */}}
{{define "empty"}}
<div class="card empty">
  <span class="emblem">{{template "icon" (getSectionIcon .)}}</span>
  <h2>{{t (print "empty." . ".title")}}</h2>
  <p>{{t (print "empty." . ".text")}}</p>
  {{with findMessage (print "section." . ".add")}}
  <a class="button" href="{{getSectionPath $}}/new">{{template "icon" "add"}}{{.}}</a>
  {{end}}
</div>
{{end}}

{{/* The next two take a section. */}}
{{define "addLink"}}
<a class="button primary" href="{{getSectionPath .}}/new">{{template "icon" "add"}}{{t (print "section." . ".add")}}</a>
{{end}}

{{define "importLink"}}
<a class="button" href="{{getSectionPath .}}/import">{{template "icon" "cloud-upload"}}{{t "import.open"}}</a>
{{end}}

{{/* The next two take a listView. */}}
{{define "nameSearch"}}
{{if or .Items .Query}}
<form class="toolbar" role="search">
  <input type="search" name="query" value="{{.Query}}" maxlength="120"
    aria-label="{{t "common.searchByName"}}" placeholder="{{t "common.searchByName"}}">
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
</form>
{{end}}
{{end}}

{{define "pager"}}
{{if or .FirstURL .NextURL}}
<div class="actions pager">
  {{with .FirstURL}}<a class="button" href="{{.}}">{{t "common.firstPage"}}</a>{{end}}
  {{with .NextURL}}
  <a class="button" rel="next" href="{{.}}">{{t "common.nextPage"}}{{template "icon" "chevron-forward"}}</a>
  {{end}}
</div>
{{end}}
{{end}}

{{/* Takes a confirmation. Shows a button that asks before it posts. */}}
{{define "confirmation"}}
{{$action := or (findMessage (print "confirm." .Key ".action")) (t "confirm.delete")}}
<button class="button small danger" popovertarget="dialog{{.Path}}">{{$action}}</button>
<dialog class="card" id="dialog{{.Path}}" popover aria-labelledby="question{{.Path}}">
  <h2 id="question{{.Path}}">{{t (print "confirm." .Key ".question")}}</h2>
  <p class="secondary">{{t "confirm.cannotUndo"}}</p>
  <form class="actions card-footer" method="post" action="{{.Path}}">
    <button class="button" type="button" popovertarget="dialog{{.Path}}">{{t "common.back"}}</button>
    <button class="button danger">{{$action}}</button>
  </form>
</dialog>
{{end}}

{{define "position"}}{{printf "%.5f, %.5f" .Lat .Lng}}{{end}}

{{/* Takes a list of admin.Change. */}}
{{define "changes"}}
<ul class="changes">
  {{range .}}
  <li>
    <span>{{localize .Label}}</span>
    {{with localize .Before}}<del>{{.}}</del> →{{end}}
    {{if not .After.IsZero}}{{localize .After}}
    {{else if .Before.IsZero}}{{t "audit.changed"}}
    {{else}}{{t "audit.cleared"}}{{end}}
  </li>
  {{end}}
</ul>
{{end}}

{{/* Takes a shuttle.Point. */}}
{{define "point"}}{{template "bilingual" .GetName}}{{end}}

{{/* Takes a list of order.Order. */}}
{{define "orderTable"}}
<table class="card">
  <thead>
    <tr>
      <th>{{t "order.item"}}</th>
      <th>{{t "order.buyer"}}</th>
      <th>{{t "order.createdAt"}}</th>
      <th>{{t "common.status"}}</th>
      <th class="number">{{t "order.total"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row"><a class="row-link" href="/admin/orders/{{.ID}}">{{localize .Name}} × {{.Quantity}}</a></th>
      <td>{{or .HolderName (t "order.deletedAccount")}}</td>
      <td class="secondary">{{formatDateTime .CreatedAt}}</td>
      <td>{{template "status" .Status}}</td>
      <td class="number price">{{formatYen .GetTotalJPY}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}
