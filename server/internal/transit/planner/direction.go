package planner

// direction is the way in which a search moves through time. A backward search sees every time
// negated and every trip reversed, so its "earliest arrival" is the latest departure. A value is
// called oriented when it is expressed that way for its search.
type direction int8

const (
	forward  direction = 1
	backward direction = -1
)

// unreachable is later than any oriented time, and small enough that adding two cannot overflow.
const unreachable seconds = 1 << 29

// orientTime converts a time to an oriented time, or back.
func (d direction) orientTime(time seconds) seconds { return seconds(d) * time }

// orientPair returns first and last in the order in which a search in searchDirection meets them.
func orientPair[T any](searchDirection direction, first, last T) (T, T) {
	if searchDirection == backward {
		return last, first
	}
	return first, last
}

// orientInterval converts a departure and an arrival to an oriented start and end, or back.
func (d direction) orientInterval(from, to seconds) (seconds, seconds) {
	return orientPair(d, d.orientTime(from), d.orientTime(to))
}
