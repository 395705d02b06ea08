{{define "layout" -}}
<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0a0a0f">
  <title>{{.Title}} · Kinme {{t "brand.backOffice"}}</title>
  <link rel="icon" href="{{getStaticURL "logo.svg"}}">
  <link rel="stylesheet" href="{{getStaticURL "base.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "layout.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "controls.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "cards.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "forms.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "tables.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "figures.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "print.css"}}" media="print">
  <script type="module" src="{{getStaticURL "enhancements.js"}}"></script>
</head>
<body class="{{if .AdminEmail}}signed-in{{else}}signed-out{{end}}">
  {{if .AdminEmail}}
  <a class="skip-link button" href="#main">{{t "nav.skip"}}</a>
  <header class="top-bar">
    {{template "brand"}}
    <button class="button icon-only" popovertarget="sidebar" aria-label="{{t "nav.menu"}}">{{template "icon" "menu"}}</button>
  </header>
  {{template "sidebar" .}}
  {{else}}
  <header class="top-bar">{{template "brand"}}{{template "languageLink" .}}</header>
  {{end}}
  <main id="main">
    <header class="page-header">
      {{with .BackURL}}
      <a class="button icon-only" href="{{.}}" aria-label="{{t "common.back"}}">{{template "icon" "arrow-back"}}</a>
      {{end}}
      <div class="page-title">
        <h1>{{.Title}}</h1>
        {{with .Description}}<p>{{.}}</p>{{end}}
      </div>
      <div class="actions">{{block "actions" .Content}}{{end}}</div>
    </header>
    {{with .Tabs}}
    <nav class="tabs" aria-label="{{$.Title}}">
      {{range .}}<a href="{{.URL}}" {{if .IsCurrent}}aria-current="page"{{end}}>{{t .LabelKey}}</a>{{end}}
    </nav>
    {{end}}
    {{with localize .Flash.Message}}
    <p class="banner {{$.Flash.Severity}}" role="status">{{template "severityIcon" $.Flash.Severity}}{{.}}</p>
    {{end}}
    {{template "content" .Content}}
  </main>
</body>
</html>
{{end}}

{{define "brand"}}
<a class="brand" href="/admin">
  <img src="{{getStaticURL "logo.svg"}}" alt="" width="28" height="28">Kinme <small>{{t "brand.backOffice"}}</small>
</a>
{{end}}

{{define "languageLink"}}
<a class="button small" href="{{.OtherLanguageURL}}" lang="{{.OtherLanguage}}">
  {{template "icon" "language"}}{{t "nav.otherLanguage"}}
</a>
{{end}}

{{define "sidebar"}}
<nav id="sidebar" popover aria-label="{{t "nav.menu"}}">
  {{template "brand"}}
  {{range .Navigation}}
  <p class="section-label" id="nav-{{.Key}}">{{t (print "nav." .Key)}}</p>
  <ul aria-labelledby="nav-{{.Key}}">
    {{range .Items}}
    <li>
      <a href="{{getSectionPath .Section}}" {{if eq .Section $.Section}}aria-current="page"{{end}}>
        {{template "icon" .Icon}}{{t (print "section." .Section ".title")}}
      </a>
    </li>
    {{end}}
  </ul>
  {{end}}
  <form method="post" action="/admin/sign-out">
    <small>{{.AdminEmail}}</small>
    <div class="actions">
      {{template "languageLink" .}}
      <button class="button small">{{t "nav.signOut"}}</button>
    </div>
  </form>
</nav>
{{end}}
