{{define "actions"}}{{template "status" .Order.Status}}{{end}}

{{define "content"}}
{{if eq .Order.Status "pending"}}
<p class="banner warning">{{template "icon" "hourglass"}}{{t "order.pendingPayment"}}</p>
{{end}}
{{with .PendingRefundJPY}}
<p class="banner warning">{{template "icon" "hourglass"}}{{t "order.pendingRefund" (formatYen .)}}</p>
{{end}}
{{with .Order}}
<dl class="card facts">
  <div>
    <dt>{{t "order.total"}}</dt>
    <dd><strong class="amount">{{formatYen .GetTotalJPY}}</strong> <small>{{formatYen .PriceJPY}} × {{.Quantity}}</small></dd>
  </div>
  <div>
    <dt>{{t "order.buyer"}}</dt>
    <dd>{{or .HolderName (t "order.deletedAccount")}} <small>{{$.Email}}</small></dd>
  </div>
  <div>
    <dt>{{t "order.validity"}}</dt>
    <dd>{{formatDate .FirstDate}}{{if .LastDate.After .FirstDate}}{{t "common.rangeMark"}}{{formatDate .LastDate}}{{end}}</dd>
  </div>
  <div><dt>{{t "order.createdAt"}}</dt><dd>{{formatDateTime .CreatedAt}}</dd></div>
  <div><dt>{{t "order.id"}}</dt><dd class="identifier">{{.ID}}</dd></div>
  <div><dt>{{t "order.chargeId"}}</dt><dd class="identifier">{{or .ProviderOrderID "—"}}</dd></div>
</dl>
{{end}}

{{with .Items}}
<h2 class="section-label">{{t "order.items"}}</h2>
<table class="card">
  <thead>
    <tr><th>{{t "order.item"}}</th><th>{{t "common.status"}}</th><th>{{t "order.usedOrRefundedAt"}}</th></tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row">{{localize .Name}} <small>{{.ID}}</small></th>
      <td>{{template "status" (.GetStatus $.Now)}}</td>
      <td class="secondary">{{with or .RefundedAt .UsedAt}}{{formatDateTime .}}{{end}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}

{{with .Documents}}
<h2 class="section-label">{{t "order.documents"}}</h2>
<table class="card">
  <thead>
    <tr>
      <th>{{t "order.documentNumber"}}</th>
      <th>{{t "order.issuedAt"}}</th>
      <th class="number">{{t "sales.tax"}}</th>
      <th class="number">{{t "order.total"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row">{{.Number}} <small>{{t (printf "documentKind.%s" .Kind)}}</small></th>
      <td class="secondary" data-label="{{t "order.issuedAt"}}">{{formatDateTime .IssuedAt}}</td>
      <td class="number" data-label="{{t "sales.tax"}}">{{formatYen .TaxJPY}}</td>
      <td class="number" data-label="{{t "order.total"}}">{{formatYen .TotalJPY}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}
{{end}}
