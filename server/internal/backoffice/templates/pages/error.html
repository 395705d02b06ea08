{{define "content"}}
<div class="card empty">
  <span class="emblem">{{template "icon" "alert-circle"}}</span>
  <p>{{t (print "error." .Key ".text")}}</p>
  {{with .RequestID}}<small>{{t "error.requestId" .}}</small>{{end}}
  {{if eq .Key "signedOut"}}
  <a class="button primary" href="/admin/sign-in" target="_blank">{{t "error.signInInNewTab"}}</a>
  {{else}}
  <a class="button" href="/admin">{{t "error.openOverview"}}</a>
  {{end}}
</div>
{{end}}
