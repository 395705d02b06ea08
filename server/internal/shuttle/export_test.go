package shuttle

// CreatePendingBooking is the first half of CreateBooking, as left by a server that stops between the two.
var CreatePendingBooking = (*Service).createPendingBooking
