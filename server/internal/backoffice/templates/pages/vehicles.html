{{define "actions"}}{{template "addLink" "vehicles"}}{{end}}

{{define "content"}}
{{if .}}
<table class="card">
  <thead>
    <tr><th>{{t "field.vehicleLabel.label"}}</th><th>{{t "field.seatCount.label"}}</th><th>{{t "common.status"}}</th></tr>
  </thead>
  <tbody>
    {{range .}}
    <tr>
      <th scope="row">
        <a class="row-link media" href="/admin/vehicles/{{.ID}}">
          <span class="icon-tile shuttle">{{template "icon" "car"}}</span>{{.Label}}
        </a>
      </th>
      <td>{{t "schedule.seatCount" .SeatCount}}</td>
      <td>{{if .Active}}{{template "status" "inService"}}{{else}}{{template "status" "outOfService"}}{{end}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
{{template "empty" "vehicles"}}
{{end}}
{{end}}
