{{define "content"}}
<form class="card form-section" method="post" action="/admin/sign-in">
  {{if .IsCodeStep}}
  <p class="secondary">{{t "signIn.codeSent" .Email}}</p>
  <input type="hidden" name="email" value="{{.Email}}">
  <div class="field">
    <label for="code">{{t "signIn.code"}}</label>
    <input class="code-input" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
      {{if .Error}}aria-invalid="true" aria-describedby="error"{{end}}>
    {{template "signInError" .}}
  </div>
  <button class="button primary">{{t "signIn.submit"}}</button>
  {{else}}
  <p class="secondary">{{t "signIn.introduction"}}</p>
  <div class="field">
    <label for="email">{{t "field.email.label"}}</label>
    <input id="email" name="email" value="{{.Email}}" inputmode="email" autocomplete="email" autocapitalize="none"
      required autofocus {{if .Error}}aria-invalid="true" aria-describedby="error"{{end}}>
    {{template "signInError" .}}
  </div>
  <button class="button primary">{{t "signIn.sendCode"}}</button>
  {{end}}
</form>
{{if .IsCodeStep}}
<form class="actions pager" method="post" action="/admin/sign-in">
  <button class="button quiet" name="email" value="{{.Email}}">{{t "signIn.resend"}}</button>
  <a class="button quiet" href="/admin/sign-in">{{t "signIn.changeEmail"}}</a>
</form>
{{end}}
{{end}}

{{define "signInError"}}{{with .Error}}<p class="field-error" id="error" role="alert">{{.}}</p>{{end}}{{end}}
