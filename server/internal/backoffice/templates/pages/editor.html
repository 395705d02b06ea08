{{define "actions"}}{{with .DeletionPath}}{{template "confirmation" (newConfirmation $.SubjectType .)}}{{end}}{{end}}

{{define "content"}}
{{if .IsOutdated}}<p class="banner warning" role="alert">{{template "icon" "alert-circle"}}{{t "form.outdated"}}</p>{{end}}
{{template "formErrors" .Form}}
{{with .ConflictingBookings}}
<section class="card">
  <h2>{{t "conflict.title"}}</h2>
  <p class="hint">{{t "conflict.text"}}</p>
  <div class="actions card-footer">
    {{range .}}
    <a class="button small" href="/admin/bookings/{{.ID}}/cancel" target="_blank">
      {{formatDateTime .WindowStart}} · {{.VehicleLabel}}
    </a>
    {{end}}
  </div>
</section>
{{end}}

<div class="{{if .HasPolygon}}columns{{else}}narrow{{end}}">
  <form class="stack" method="post" enctype="multipart/form-data" data-unsaved="{{.IsUnsaved}}">
    <input type="hidden" name="checksum" value="{{.StoredChecksum}}">
    {{template "formSections" .Form}}
    <div class="actions form-footer">
      <button class="button primary">{{t "form.save"}}</button>
      {{if .HasPolygon}}<button class="button" name="action" value="preview">{{t "areaMap.preview"}}</button>{{end}}
    </div>
  </form>
  {{if .AreaMap}}
  <section class="card">
    <header class="card-header">
      <h2>{{t "areaMap.insideCount" (len .AreaMap.InsideNames)}}</h2>
      {{if .IsUnsaved}}{{template "status" "unsaved"}}{{end}}
    </header>
    {{template "areaMap" .AreaMap}}
    {{with .AreaMap.InsideNames}}
    <details class="disclosure">
      <summary>{{t "areaMap.listStops"}}</summary>
      <ul class="actions">{{range .}}<li class="tag">{{localize .}}</li>{{end}}</ul>
    </details>
    {{end}}
  </section>
  {{else if .HasPolygon}}
  {{template "empty" "areas"}}
  {{end}}
</div>
{{end}}
