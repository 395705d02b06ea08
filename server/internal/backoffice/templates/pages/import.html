{{define "actions"}}
<a class="button" href="{{getSectionPath .Section}}/import/template.csv">
  {{template "icon" "download"}}{{t "import.template"}}
</a>
{{end}}

{{define "content"}}
{{template "formErrors" .Form}}
{{if .ShownProblems}}{{template "problems" .}}{{end}}
{{if and .Preview (not .ShownProblems)}}{{template "preview" .}}{{else}}{{template "upload" .}}{{end}}
{{end}}

{{define "upload"}}
<div class="columns">
  <form class="stack" method="post" enctype="multipart/form-data">
    {{template "formSections" .Form}}
    <div class="actions"><button class="button primary">{{t "import.check"}}</button></div>
  </form>
  <section class="card stack">
    <h2>{{t "import.columns"}}</h2>
    <ul class="actions">
      {{range .Columns}}
      {{if .IsRequired}}<li class="tag accent">{{t "import.requiredColumn" (localize .Header)}}</li>
      {{else}}<li class="tag">{{localize .Header}}</li>{{end}}
      {{end}}
    </ul>
    <p class="hint">{{t "import.columnRules"}}</p>
    <p class="hint">{{t "import.matchRule"}}</p>
  </section>
</div>
{{end}}

{{define "problems"}}
<p class="banner danger" role="alert">
  {{template "icon" "alert-circle"}}{{t "import.problemCount" (len .Preview.Problems)}}
  {{if lt (len .ShownProblems) (len .Preview.Problems)}}{{t "import.shownProblemCount" (len .ShownProblems)}}{{end}}
</p>
<table class="card">
  <thead>
    <tr>
      <th>{{t "import.row"}}</th><th>{{t "import.column"}}</th><th>{{t "import.value"}}</th><th>{{t "import.problem"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .ShownProblems}}
    <tr>
      <th scope="row" class="nowrap">{{with .RowNumber}}{{t "import.rowNumber" .}}{{else}}{{t "import.wholeFile"}}{{end}}</th>
      <td data-label="{{t "import.column"}}">{{localize .Column}}</td>
      <td class="secondary identifier" data-label="{{t "import.value"}}">{{printf "%.80s" .Value}}</td>
      <td>{{localize .Message}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}

{{define "preview"}}
<dl class="figures">
  <div class="card accent-card"><dt>{{t "status.added"}}</dt><dd>{{formatNumber (.Preview.CountRows "added")}}</dd></div>
  <div class="card"><dt>{{t "status.updated"}}</dt><dd>{{formatNumber (.Preview.CountRows "updated")}}</dd></div>
  <div class="card"><dt>{{t "status.unchanged"}}</dt><dd>{{formatNumber (.Preview.CountRows "unchanged")}}</dd></div>
</dl>
<form class="card stack" method="post">
  <h2>{{if .ChangeCount}}{{t "import.notSavedYet"}}{{else}}{{t "import.nothingToDo"}}{{end}}</h2>
  <dl class="facts">
    {{range .Form.ListFields}}{{if .Options}}
    <div><dt>{{localize .GetLabel}}</dt><dd>{{localize (.DescribeValue .GetText)}}</dd></div>
    {{end}}{{end}}
    {{with .Preview.IgnoredHeaders}}
    <div>
      <dt>{{t "import.ignoredColumns"}}</dt>
      <dd>{{range $index, $header := .}}{{if $index}}, {{end}}{{$header}}{{end}}</dd>
    </div>
    {{end}}
  </dl>
  {{range .Form.ListFields}}<input type="hidden" name="{{.Name}}" value="{{.GetText}}">{{end}}
  <input type="hidden" name="importId" value="{{.ImportID}}">
  <div class="actions">
    {{if .ChangeCount}}<button class="button primary">{{t "import.confirm"}}</button>{{end}}
    <a class="button" href="{{getSectionPath .Section}}/import">{{t "import.chooseAnother"}}</a>
  </div>
</form>
<table class="card">
  <thead>
    <tr>
      <th>{{t "field.name.label"}}</th>
      <th>{{t "import.row"}}</th>
      <th>{{t "field.position.label"}}</th>
      <th>{{t "import.outcome"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .Preview.Rows}}
    <tr>
      <th scope="row">{{template "bilingual" .Name}}</th>
      <td class="secondary nowrap">{{t "import.rowNumber" .Number}}</td>
      <td class="secondary nowrap">{{template "position" .Position}}</td>
      <td>{{template "status" .Outcome}}{{with .Changes}}{{template "changes" .}}{{end}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}
