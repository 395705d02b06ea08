{{define "content"}}
{{range .}}
<section class="card stack">
  <header class="card-header">
    <h2 class="media"><span class="icon-tile train">{{template "icon" "train"}}</span>{{.ID}}</h2>
    {{if not .Warnings}}{{template "status" "healthy"}}{{end}}
  </header>
  {{range .Warnings}}<p class="banner {{.Severity}}">{{template "icon" "alert-circle"}}{{localize .Message}}</p>{{end}}
  {{with .LoadError}}<p class="secondary identifier" lang="en">{{.}}</p>{{end}}
  <dl class="facts">
    {{if not .CalendarEnd.IsZero}}
    <div><dt>{{t "feeds.calendarStart"}}</dt><dd>{{formatDate .CalendarStart}}</dd></div>
    <div><dt>{{t "feeds.calendarEnd"}}</dt><dd><strong>{{formatDate .CalendarEnd}}</strong></dd></div>
    {{end}}
    <div>
      <dt>{{t "feeds.realtime"}}</dt>
      <dd>{{if .HasRealtimeSource}}{{or (localize .RealtimeAge) (t "feeds.noData")}}{{else}}{{t "feeds.noSource"}}{{end}}</dd>
    </div>
    <div><dt>{{t "feeds.stopCount"}}</dt><dd>{{formatNumber .StopCount}}</dd></div>
    <div><dt>{{t "feeds.tripCount"}}</dt><dd>{{formatNumber .TripCount}}</dd></div>
    <div><dt>{{t "feeds.problemCount"}}</dt><dd>{{formatNumber .ProblemCount}}</dd></div>
  </dl>
  {{with localize .Attribution}}<p class="hint">{{.}}</p>{{end}}
</section>
{{else}}
{{template "empty" "feeds"}}
{{end}}
{{end}}
