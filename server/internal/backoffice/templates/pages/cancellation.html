{{define "content"}}
{{template "formErrors" .Form}}
<form class="stack narrow" method="post" data-unsaved="false">
  {{with .Booking}}
  <dl class="card facts">
    <div>
      <dt>{{t "schedule.time"}}</dt>
      <dd>{{formatDateTime (or .WindowStart .RequestedTime)}} <small>{{.VehicleLabel}}</small></dd>
    </div>
    <div><dt>{{t "schedule.pickUp" .PassengerCount}}</dt><dd>{{template "point" .Pickup}}</dd></div>
    <div><dt>{{t "schedule.dropOff" .PassengerCount}}</dt><dd>{{template "point" .Dropoff}}</dd></div>
  </dl>
  {{end}}
  {{template "formSections" .Form}}
  <div class="actions"><button class="button danger">{{t "cancellation.submit"}}</button></div>
</form>
{{end}}
