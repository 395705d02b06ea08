{{define "content"}}
{{if .Items}}
<table class="card align-top">
  <thead>
    <tr><th>{{t "audit.subject"}}</th><th>{{t "audit.change"}}</th><th>{{t "audit.author"}}</th></tr>
  </thead>
  <tbody>
    {{range .Items}}
    <tr>
      <th scope="row">{{t (print "subject." .SubjectType ".name")}} <small>{{localize .SubjectName}}</small></th>
      <td class="wide">{{template "status" .Action}}{{with .Changes}}{{template "changes" .}}{{end}}</td>
      <td><span class="nowrap">{{formatDateTime .CreatedAt}}</span> <small>{{.AdminEmail}}</small></td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
{{template "empty" "audit"}}
{{end}}
{{template "pager" .}}
{{end}}
