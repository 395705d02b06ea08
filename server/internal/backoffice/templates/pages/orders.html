{{define "content"}}
<form class="toolbar" method="post" action="/admin/orders" role="search">
  <input type="search" name="query" value="{{.Query}}" maxlength="254" autocomplete="off" autocapitalize="none"
    aria-label="{{t "orders.search"}}" placeholder="{{t "orders.search"}}">
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
</form>
{{if .Items}}{{template "orderTable" .Items}}
{{else if .Query}}{{template "empty" "orderSearch"}}
{{else}}{{template "empty" "orders"}}{{end}}
{{template "pager" .}}
{{with .SearchCursor}}
<form class="actions pager" method="post" action="/admin/orders">
  <input type="hidden" name="query" value="{{$.Query}}">
  <button class="button" name="cursor" value="{{.}}">{{t "common.nextPage"}}{{template "icon" "chevron-forward"}}</button>
</form>
{{end}}
{{end}}
