{{define "content"}}
{{template "formErrors" .Form}}
{{with .POI.PhotoIDs}}
<ul class="photos">
  {{range $index, $id := .}}
  <li class="card">
    <img src="/photos/{{$id}}" alt="{{t "photos.description" (localize $.POI.Name)}}">
    <div class="actions">
      {{if eq $index 0}}<span class="tag accent">{{t "photos.cover"}}</span>{{end}}
      {{template "confirmation" (newConfirmation "photo" (printf "/admin/pois/%s/photos/%s/delete" $.POI.ID $id))}}
    </div>
  </li>
  {{end}}
</ul>
{{end}}
{{if .IsFull}}
<p class="secondary">{{t "photos.full"}}</p>
{{else}}
<form class="stack narrow" method="post" enctype="multipart/form-data" data-unsaved="false">
  {{if not .POI.PhotoIDs}}<p class="secondary">{{t "photos.none"}}</p>{{end}}
  {{template "formSections" .Form}}
  <div class="actions"><button class="button primary">{{template "icon" "cloud-upload"}}{{t "photos.upload"}}</button></div>
</form>
{{end}}
{{end}}
