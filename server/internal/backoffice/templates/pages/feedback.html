{{define "content"}}
{{range .Items}}
<article class="card narrow">
  <header class="card-header">
    {{template "status" .Category}}
    <p class="hint">{{formatDateTime .CreatedAt}}</p>
  </header>
  <p class="message">{{.Message}}</p>
  <form class="actions card-footer" method="post"
    action="/admin/feedback/{{.ID}}/{{if .IsResolved}}reopen{{else}}resolve{{end}}">
    <button class="button small">
      {{if .IsResolved}}{{t "feedback.reopen"}}{{else}}{{template "icon" "checkmark-circle"}}{{t "feedback.resolve"}}{{end}}
    </button>
    {{with .ReplyEmail}}<a class="button small quiet" href="{{getMailURL .}}">{{template "icon" "mail"}}{{.}}</a>
    {{else}}<span class="hint">{{t "feedback.noReplyAddress"}}</span>{{end}}
  </form>
</article>
{{else}}
{{template "empty" "feedback"}}
{{end}}
{{template "pager" .}}
{{end}}
