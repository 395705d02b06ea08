{{/* Takes a drawing.AreaMap. */}}
{{define "areaMap"}}
<svg class="area-map" viewBox="0 0 480 480" role="img" aria-label="{{t "areaMap.label" (len .InsideNames)}}">
  <path class="outline" d="{{.OutlinePath}}"/>
  {{- range .Markers}}
  <circle cx="{{printf "%.1f" .X}}" cy="{{printf "%.1f" .Y}}" r="{{if .IsStation}}4.5{{else}}2.5{{end}}"
    class="{{if not .IsInside}}outside{{else if .IsStation}}train{{else}}bus{{end}}"><title>{{localize .Name}}</title></circle>
  {{- end}}
  {{- range .Markers}}{{if .HasLabel}}
  <text x="{{printf "%.1f" .X}}" y="{{printf "%.1f" .Y}}" dy="-9" text-anchor="{{.GetLabelAnchor}}">{{localize .Name}}</text>
  {{- end}}{{end}}
  <path class="scale" d="M16 460v6h{{printf "%.1f" .ScaleBarWidth}}v-6"/>
  <text x="22" y="459">{{.FormatScale}}</text>
</svg>
<ul class="legend">
  <li class="train">{{t "areaMap.station"}}</li>
  <li class="bus">{{t "areaMap.busStop"}}</li>
  <li class="outside">{{t "areaMap.outside"}}</li>
</ul>
{{end}}

{{/* Takes a drawing.SalesChart. */}}
{{define "salesChart"}}
<div class="sales-chart">
  <svg role="img" aria-label="{{t "overview.chartLabel"}}">
    {{range .GridLines}}
    <line x2="100%" y1="{{printf "%.2f%%" .Y}}" y2="{{printf "%.2f%%" .Y}}"/>
    <text x="-10" y="{{printf "%.2f%%" .Y}}" dy="4" text-anchor="end">{{formatYen .AmountJPY}}</text>
    {{end}}
    {{$width := printf "%.2f%%" .BarWidth}}
    {{range .Bars}}
    {{$x := printf "%.2f%%" .X}}
    <g>
      <title>{{formatDate .FirstDate}} {{formatYen .SalesJPY}} / {{formatYen .RefundsJPY}}</title>
      <rect class="sales" rx="2" x="{{$x}}" width="{{$width}}"
        y="{{printf "%.2f%%" .SalesY}}" height="{{printf "%.2f%%" .SalesHeight}}"/>
      <rect class="refunds" rx="2" x="{{$x}}" width="{{$width}}"
        y="{{printf "%.2f%%" $.BaselineY}}" height="{{printf "%.2f%%" .RefundsHeight}}"/>
    </g>
    {{if .HasLabel}}
    <text x="{{printf "%.2f%%" .CenterX}}" y="100%" dy="22" text-anchor="middle">{{formatShortDate .FirstDate}}</text>
    {{end}}
    {{end}}
  </svg>
</div>
<ul class="legend">
  <li class="sales">{{t "sales.sales"}}</li>
  <li class="refunds">{{t "sales.refunds"}}</li>
</ul>
{{end}}

{{/* The columns of a salesreport.Total, after the one that names its day or month. */}}
{{define "totalHeaders"}}
<th class="number">{{t "sales.orders"}}</th>
<th class="number">{{t "sales.sales"}}</th>
<th class="number">{{t "sales.refunds"}}</th>
<th class="number">{{t "sales.net"}}</th>
<th class="number">{{t "sales.tax"}}</th>
{{end}}

{{define "totalCells"}}
<td class="number" data-label="{{t "sales.orders"}}">{{formatNumber .InvoiceCount}}</td>
<td class="number" data-label="{{t "sales.sales"}}">{{formatYen .SalesJPY}}</td>
<td class="number" data-label="{{t "sales.refunds"}}">{{formatYen .RefundsJPY}}</td>
<td class="number" data-label="{{t "sales.net"}}"><strong>{{formatYen .GetNetJPY}}</strong></td>
<td class="number" data-label="{{t "sales.tax"}}">{{formatYen .TaxJPY}}</td>
{{end}}
