{{/* The next two take a form.Form. */}}
{{define "formErrors"}}
{{with .ListInvalidFields}}
<div class="banner danger" role="alert">
  {{template "icon" "alert-circle"}}
  <div>
    <strong>{{t "form.invalid"}}</strong>
    <ul>{{range .}}<li><a href="#field-{{.Name}}">{{localize .GetLabel}}</a>: {{localize .Error}}</li>{{end}}</ul>
  </div>
</div>
{{end}}
{{end}}

{{define "formSections"}}
{{range .Sections}}
<section class="card form-section">
  {{with .Key}}
  <header>
    <h2>{{t (print "formSection." . ".title")}}</h2>
    {{with findMessage (print "formSection." . ".text")}}<p class="hint">{{.}}</p>{{end}}
  </header>
  {{end}}
  {{range .Fields}}{{template "field" .}}{{end}}
</section>
{{end}}
{{end}}

{{/* The remaining templates take a form.Field. */}}
{{define "field"}}
{{if eq .Widget "checkbox"}}
<div class="field" id="field-{{.Name}}">
  <label class="switch">
    <input type="checkbox" name="{{.Name}}" value="true" aria-describedby="help-{{.Name}}"
      {{if eq .GetText "true"}}checked{{end}}>
    {{localize .GetLabel}}
  </label>
  {{template "fieldHelp" .}}
</div>
{{else if or (eq .Widget "radio") (gt (len .Inputs) 1)}}
<fieldset class="field" id="field-{{.Name}}">
  <legend>{{localize .GetLabel}}</legend>
  {{if eq .Widget "radio"}}{{template "radioInputs" .}}{{else}}{{template "textInputs" .}}{{end}}
  {{template "fieldHelp" .}}
</fieldset>
{{else}}
<div class="field" id="field-{{.Name}}">
  <label for="input-{{.Name}}">{{localize .GetLabel}}</label>
  {{if eq .Widget "select"}}{{template "selectInput" .}}
  {{else if eq .Widget "file"}}{{template "fileInput" .}}
  {{else}}{{template "textInputs" .}}{{end}}
  {{template "fieldHelp" .}}
</div>
{{end}}
{{end}}

{{define "fieldHelp"}}
<div id="help-{{.Name}}">
  {{- with localize .Error}}<p class="field-error">{{.}}</p>
  {{- else with localize .GetHint}}<p class="hint">{{.}}</p>{{end -}}
</div>
{{end}}

{{define "textInputs"}}
<div class="inputs widget-{{.Widget}} count-{{len .Inputs}}">
  {{range .Inputs}}
  <div>
    {{if not .Label.IsZero}}<label class="hint" for="input-{{.Name}}">{{localize .Label}}</label>{{end}}
    {{if eq $.Widget "textarea" "document"}}
    {{/* HTML drops one line break after the start tag, so a text's own first one survives. */}}
    <textarea id="input-{{.Name}}" name="{{.Name}}" aria-describedby="help-{{$.Name}}" aria-invalid="{{.IsInvalid}}">
{{.Text}}</textarea>
    {{else}}
    <input id="input-{{.Name}}" name="{{.Name}}" value="{{.Text}}" aria-invalid="{{.IsInvalid}}"
      aria-describedby="help-{{$.Name}}" autocomplete="off"
      {{if eq $.Widget "date"}}type="date"{{else if ne $.Widget "time"}}inputmode="{{$.Widget}}"{{end}}>
    {{end}}
  </div>
  {{end}}
</div>
{{end}}

{{define "radioInputs"}}
<div class="actions">
  {{range .Options}}
  <label class="choice">
    <input type="radio" name="{{$.Name}}" value="{{.Value}}" aria-describedby="help-{{$.Name}}"
      {{if eq .Value $.GetText}}checked{{end}}>
    {{localize .Label}}
  </label>
  {{end}}
</div>
{{end}}

{{define "selectInput"}}
<div class="inputs">
  <select id="input-{{.Name}}" name="{{.Name}}" aria-describedby="help-{{.Name}}" aria-invalid="{{not .Error.IsZero}}">
    <option value="">{{t "form.choose"}}</option>
    {{range .Options}}
    <option value="{{.Value}}" {{if eq .Value $.GetText}}selected{{end}}>{{localize .Label}}</option>
    {{end}}
  </select>
</div>
{{end}}

{{define "fileInput"}}
{{with .GetText}}<input type="hidden" name="{{$.Name}}" value="{{.}}">{{end}}
<div class="file-picker">
  {{if .GetText}}<p class="hint">{{template "icon" "checkmark-circle"}}{{t (print "field." .Key ".retained")}}</p>{{end}}
  <input type="file" id="input-{{.Name}}" name="{{.Name}}" accept="{{.Upload.Accept}}"
    aria-describedby="help-{{.Name}}" aria-invalid="{{not .Error.IsZero}}"
    data-max-bytes="{{.Upload.MaxBytes}}" data-size-error="{{t "form.fileTooLarge" .Upload.GetMaxMegabytes}}">
</div>
{{end}}
