{{define "actions"}}{{template "importLink" "pois"}}{{template "addLink" "pois"}}{{end}}

{{define "content"}}
{{template "nameSearch" .}}
{{if .Items}}
<table class="card">
  <thead>
    <tr>
      <th>{{t "field.name.label"}}</th>
      <th>{{t "field.category.label"}}</th>
      <th>{{t "field.locality.label"}}</th>
      <th>{{t "pois.offer"}}</th>
      <th>{{t "common.status"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .Items}}
    <tr>
      <th scope="row">
        <a class="row-link media" href="/admin/pois/{{.ID}}">
          {{with .PhotoIDs}}<img class="icon-tile" src="/photos/{{index . 0}}" alt="" loading="lazy">
          {{else}}<span class="icon-tile">{{template "icon" "camera"}}</span>{{end}}
          <span>{{template "bilingual" .Name}}</span>
        </a>
      </th>
      <td class="secondary">{{t (printf "category.%s" .Category)}}</td>
      <td class="secondary">{{localize .Locality}}</td>
      <td>
        {{- with .TicketPriceJPY}}<span class="tag accent">{{t "pois.ticket" (formatYen .)}}</span>{{end}}
        {{- with .Discount}}<span class="tag bus">{{t "pois.discount" .ValidUntil.String}}</span>{{end -}}
      </td>
      <td>{{if .Published}}{{template "status" "published"}}{{else}}{{template "status" "hidden"}}{{end}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else if .Query}}{{template "empty" "nameSearch"}}
{{else}}{{template "empty" "pois"}}{{end}}
{{template "pager" .}}
{{end}}
