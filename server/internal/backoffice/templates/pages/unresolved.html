{{define "content"}}
{{with .Payments.Items}}
<h2 class="section-label">{{t "unresolved.payments"}}</h2>
{{template "orderTable" .}}
{{end}}
{{template "pager" .Payments}}

{{with .Refunds.Items}}
<h2 class="section-label">{{t "sales.refunds"}}</h2>
<table class="card">
  <thead>
    <tr><th>{{t "order.id"}}</th><th>{{t "unresolved.requestedAt"}}</th><th class="number">{{t "order.total"}}</th></tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row"><a class="row-link" href="/admin/orders/{{.OrderID}}">{{.OrderID}}</a></th>
      <td class="secondary">{{formatDateTime .CreatedAt}}</td>
      <td class="number price">{{formatYen .AmountJPY}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}
{{template "pager" .Refunds}}

{{if not (or .Payments.Items .Refunds.Items)}}{{template "empty" "unresolved"}}{{end}}
{{end}}
