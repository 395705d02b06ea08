{{define "text"}}{{.Ja}}{{if ne .En .Ja}} <span lang="en">{{.En}}</span>{{end}}{{end -}}
<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#0a0a0f">
<meta name="robots" content="noindex">
<title>{{.Banner.Title.Ja}} {{.Banner.Title.En}} · Kinme</title>
<style>{{getStyleSheet}}</style>
</head>
<body>
<header>Kinme</header>
<main>
  <section class="banner {{.Banner.Severity}}">
    <svg viewBox="0 0 48 48" aria-hidden="true">
      <circle cx="24" cy="24" r="21"/>
      {{- if eq .Banner.Severity "success"}}<path d="m14.5 24.5 6.5 6.5 12.5-13"/>
      {{- else if eq .Banner.Severity "warning"}}<path d="M24 13.5v13M24 34v.1"/>
      {{- else if eq .Banner.Severity "danger"}}<path d="m16.5 16.5 15 15m0-15-15 15"/>
      {{- else}}<path d="M33 24H15m8-8-8 8 8 8"/>{{end}}
    </svg>
    <h1>{{template "text" .Banner.Title}}</h1>
  </section>
  <section class="card">
  {{if .Fields}}
    <h2>{{template "text" .Heading}}</h2>
    <dl>
      {{range .Fields}}
      <div><dt>{{template "text" .Label}}</dt><dd>{{template "text" .Value}}</dd></div>
      {{end}}
    </dl>
  {{else}}
    <p>{{template "text" .Message}}</p>
  {{end}}
  </section>
</main>
</body>
</html>
