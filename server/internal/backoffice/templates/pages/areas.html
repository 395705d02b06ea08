{{define "content"}}
<div class="columns">
  {{range .}}
  <section class="card">
    <header class="card-header">
      <h2>{{template "bilingual" .Name}}</h2>
      <a class="button" href="/admin/areas/{{.ID}}">{{if .Map}}{{t "common.edit"}}{{else}}{{t "areas.upload"}}{{end}}</a>
    </header>
    {{with .Map}}
    {{template "areaMap" .}}
    <p class="card-footer">{{t "areaMap.insideCount" (len .InsideNames)}}</p>
    {{else}}
    {{template "empty" "areas"}}
    {{end}}
  </section>
  {{end}}
</div>
{{end}}
