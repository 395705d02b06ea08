{{define "actions"}}
{{- if .Schedules}}
<button class="button" data-print hidden>{{template "icon" "print"}}{{t "schedule.print"}}</button>
{{end -}}
{{end}}

{{define "content"}}
<form class="toolbar">
  <a class="button icon-only" href="?date={{.Date.AddDays -1}}" aria-label="{{t "schedule.previousDay"}}">
    {{template "icon" "chevron-back"}}
  </a>
  <input type="date" name="date" value="{{.Date}}" aria-label="{{t "common.date"}}">
  <a class="button icon-only" href="?date={{.Date.AddDays 1}}" aria-label="{{t "schedule.nextDay"}}">
    {{template "icon" "chevron-forward"}}
  </a>
  <button class="button">{{t "schedule.showDate"}}</button>
  {{if not .IsToday}}<a class="button quiet" href="/admin/schedule">{{t "common.today"}}</a>{{end}}
</form>

{{range .Schedules}}
<section class="card table-card driver-sheet">
  <header class="card-header">
    <h2 class="media">
      <span class="icon-tile shuttle">{{template "icon" "car"}}</span>
      <span>{{.Vehicle.Label}} <small>{{t "schedule.seatCount" .Vehicle.SeatCount}}</small></span>
    </h2>
    <p class="secondary">{{formatDate $.Date}}</p>
  </header>
  {{with .Stops}}
  <table>
    <thead>
      <tr>
        <th>{{t "schedule.time"}}</th>
        <th>{{t "schedule.place"}}</th>
        <th>{{t "schedule.passenger"}}</th>
        <th class="number">{{t "schedule.onBoard"}}</th>
        <td class="row-actions"></td>
      </tr>
    </thead>
    <tbody>{{range .}}{{template "stop" .}}{{end}}</tbody>
  </table>
  {{else}}
  <p class="secondary">{{t "schedule.noRides"}}</p>
  {{end}}
</section>
{{else}}
{{template "empty" "vehicles"}}
{{end}}
{{end}}

{{define "stop"}}
<tr>
  <th scope="row" class="nowrap">
    <time class="amount">{{formatTime .Time}}</time>
    {{if .IsPickup}}
    <span class="tag shuttle">{{t "schedule.pickUp" .Booking.PassengerCount}}</span>
    <small>{{t "schedule.window" (formatTime .Booking.WindowStart).String (formatTime .Booking.GetWindowEnd).String}}</small>
    {{else}}
    <span class="tag">{{t "schedule.dropOff" .Booking.PassengerCount}}</span>
    {{end}}
  </th>
  <td class="wide">{{template "point" .Point}}<small>{{template "position" .Position}}</small></td>
  <td data-label="{{t "schedule.passenger"}}">{{.VisitorName}}</td>
  <td class="number" data-label="{{t "schedule.onBoard"}}">{{.OnBoardCount}}</td>
  <td class="row-actions"><div class="actions">{{template "stopActions" .}}</div></td>
</tr>
{{end}}

{{define "stopActions"}}
{{$path := print "/admin/bookings/" .Booking.ID.String}}
{{if eq .Booking.Status "completed"}}
{{template "status" "completed"}}
{{else if not .IsPickup}}
{{if .Booking.PickedUpAt}}
<form method="post" action="{{$path}}/completed"><button class="button small">{{t "schedule.markCompleted"}}</button></form>
{{end}}
{{else if .Booking.PickedUpAt}}
{{template "status" "pickedUp"}}
{{else}}
<form method="post" action="{{$path}}/picked-up"><button class="button small">{{t "schedule.markPickedUp"}}</button></form>
{{template "confirmation" (newConfirmation "noShow" (print $path "/no-show"))}}
<a class="button small danger" href="{{$path}}/cancel">{{t "schedule.cancel"}}</a>
{{end}}
{{end}}
