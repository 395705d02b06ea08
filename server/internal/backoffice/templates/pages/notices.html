{{define "actions"}}{{template "addLink" "notices"}}{{end}}

{{define "content"}}
{{if .Items}}
<table class="card">
  <thead>
    <tr>
      <th>{{t "field.title.label"}}</th>
      <th>{{t "field.startDate.label"}}</th>
      <th>{{t "field.endDate.label"}}</th>
      <th>{{t "common.status"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .Items}}
    <tr>
      <th scope="row"><a class="row-link" href="/admin/notices/{{.ID}}">{{template "bilingual" .Title}}</a></th>
      <td class="secondary nowrap" data-label="{{t "field.startDate.label"}}">{{formatDate .StartDate}}</td>
      <td class="secondary nowrap" data-label="{{t "field.endDate.label"}}">{{formatDate .EndDate}}</td>
      <td>{{template "status" ($.GetStatus .)}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
{{template "empty" "notices"}}
{{end}}
{{template "pager" .}}
{{end}}
