{{define "actions"}}{{template "importLink" "stations"}}{{template "addLink" "stations"}}{{end}}

{{define "partnerTile"}}
{{if eq . "car_a"}}<span class="icon-tile car">{{template "icon" "car"}}</span>
{{else}}<span class="icon-tile bike">{{template "icon" "bicycle"}}</span>{{end}}
{{end}}

{{define "content"}}
<ul class="partners">
  {{range .Partners}}
  <li>
    <a class="card media" href="/admin/partners/{{.ID}}">
      {{template "partnerTile" .ID}}<span>{{localize .Name}} <small>{{t "stations.renamePartner"}}</small></span>
    </a>
  </li>
  {{end}}
</ul>
{{template "nameSearch" .}}
{{if .Items}}
<table class="card">
  <thead>
    <tr><th>{{t "field.name.label"}}</th><th>{{t "field.operator.label"}}</th><th>{{t "field.websiteUrl.label"}}</th></tr>
  </thead>
  <tbody>
    {{range .Items}}
    <tr>
      <th scope="row">
        <a class="row-link media" href="/admin/stations/{{.ID}}">
          {{template "partnerTile" .OperatorID}}<span>{{template "bilingual" .Name}}</span>
        </a>
      </th>
      <td>{{localize .OperatorName}}</td>
      <td class="secondary identifier">{{.WebsiteURL}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else if .Query}}{{template "empty" "nameSearch"}}
{{else}}{{template "empty" "stations"}}{{end}}
{{template "pager" .}}
{{end}}
