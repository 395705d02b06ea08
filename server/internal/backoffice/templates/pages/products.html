{{define "actions"}}{{template "addLink" "products"}}{{end}}

{{define "content"}}
{{if .}}
<table class="card">
  <thead>
    <tr>
      <th>{{t "field.name.label"}}</th>
      <th>{{t "field.code.label"}}</th>
      <th>{{t "field.area.label"}}</th>
      <th>{{t "field.modes.label"}}</th>
      <th>{{t "common.status"}}</th>
      <th class="number">{{t "products.price"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row">
        <a class="row-link media" href="/admin/products/{{.ID}}">
          <span class="icon-tile area-{{.AreaID}}">{{template "icon" "ticket"}}</span>
          <span>{{template "bilingual" .Name}}</span>
        </a>
      </th>
      <td class="secondary wide">{{.Code}}</td>
      <td>{{t (printf "area.%s" .AreaID)}}</td>
      <td>{{t (print "modes." (formatModes .Modes))}}</td>
      <td>{{if .Active}}{{template "status" "onSale"}}{{else}}{{template "status" "notOnSale"}}{{end}}</td>
      <td class="number price">{{formatYen .PriceJPY}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
{{template "empty" "products"}}
{{end}}
{{end}}
