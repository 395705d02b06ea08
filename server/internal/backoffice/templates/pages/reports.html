{{define "content"}}
{{if .}}
<table class="card">
  <thead><tr><th>{{t "reports.month"}}</th>{{template "totalHeaders"}}<td></td></tr></thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row">{{formatMonth .FirstDate}}</th>
      {{template "totalCells" .}}
      <td class="number">
        <a class="button small" href="/admin/reports/{{.FirstDate.Start.Format "2006-01"}}"
          aria-label="{{t "reports.download" (formatMonth .FirstDate)}}">{{template "icon" "download"}}CSV</a>
      </td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
{{template "empty" "reports"}}
{{end}}
{{end}}
