{{define "content"}}
{{range .FeedWarnings}}
<p class="banner {{.Severity}}">
  {{template "icon" "alert-circle"}}
  <span><a href="/admin/feeds">{{t "overview.feed" .FeedID}}</a>: {{localize .Message}}</span>
</p>
{{end}}
{{if .HasUnresolved}}
<p class="banner warning">{{template "icon" "hourglass"}}<a href="/admin/unresolved">{{t "overview.unresolved"}}</a></p>
{{end}}

{{with .SetupSteps}}
<section class="card accent-card">
  <h2>{{t "setup.title"}}</h2>
  <p class="secondary">{{t "setup.text"}}</p>
  <ol class="setup-steps">
    {{range .}}
    <li>
      <a href="{{getSectionPath .Section}}">
        <span class="icon-tile">{{template "icon" (getSectionIcon .Section)}}</span>
        <span>{{t (print "setup." .Section ".title")}} <small>{{t (print "setup." .Section ".text")}}</small></span>
        {{if .IsDone}}{{template "status" "done"}}{{else}}{{template "icon" "chevron-forward"}}{{end}}
      </a>
    </li>
    {{end}}
  </ol>
</section>
{{end}}

<h2 class="section-label">{{t "common.today"}}</h2>
<dl class="figures">
  <div class="card accent-card"><dt>{{t "sales.net"}}</dt><dd>{{formatYen .Today.GetNetJPY}}</dd></div>
  <div class="card"><dt>{{t "sales.orders"}}</dt><dd>{{formatNumber .Today.InvoiceCount}}</dd></div>
  <div class="card"><dt>{{t "sales.refunds"}}</dt><dd>{{formatYen .Today.RefundsJPY}}</dd></div>
  <div class="card"><dt>{{t "sales.tax"}}</dt><dd>{{formatYen .Today.TaxJPY}}</dd></div>
</dl>

{{if .HasDocuments}}
<section class="card">
  <header class="card-header">
    <h2>{{t "overview.chartTitle"}}</h2>
    <p class="secondary">{{t "sales.net"}} <strong class="amount">{{formatYen .PeriodNetJPY}}</strong></p>
  </header>
  {{template "salesChart" .Chart}}
  <details class="disclosure">
    <summary>{{t "overview.showTable"}}</summary>
    <table>
      <thead><tr><th>{{t "common.date"}}</th>{{template "totalHeaders"}}</tr></thead>
      <tbody>
        {{range .Chart.Bars}}<tr><th scope="row">{{formatDate .FirstDate}}</th>{{template "totalCells" .}}</tr>{{end}}
      </tbody>
    </table>
  </details>
</section>
{{else}}
{{template "empty" "overview"}}
{{end}}
{{end}}
