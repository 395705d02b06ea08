package account

import (
	"time"

	"kinme.app/server/internal/ratelimit"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

// The limits per client address are loose because all guests of a hotel share one.
var (
	resendLimit       = ratelimit.Limit{Name: "codes per email per minute", MaxCount: 1, Window: time.Minute}
	emailCodeLimit    = ratelimit.Limit{Name: "codes per email per day", MaxCount: 10, Window: 24 * time.Hour}
	clientCodeLimit   = ratelimit.Limit{Name: "codes per client address per hour", MaxCount: 1000, Window: time.Hour}
	emailAttemptLimit = ratelimit.Limit{
		Name: "failed attempts per email per day", MaxCount: 20, Window: 24 * time.Hour,
	}
	clientAttemptLimit = ratelimit.Limit{
		Name: "failed attempts per client address per hour", MaxCount: 200, Window: time.Hour,
	}
)
