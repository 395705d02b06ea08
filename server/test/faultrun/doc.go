// Package faultrun holds the fault run. Two `kinme serve` processes on one database take purchases,
// refunds and bookings while the run kills them, cuts their database connections and drops the
// payment gateway's replies. It then reconciles the gateway's ledger with the database.
//
// `go test` makes a short run. For the full one:
//
//	go test ./test/faultrun -v -full [-seed N]
package faultrun
