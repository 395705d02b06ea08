package gtfs

// rowGroups collects the rows of each trip or shape. A group's rows are usually consecutive, so
// buffering them allocates the group once, at its final size.
type rowGroups[Row any] struct {
	groups       [][]Row
	pendingRows  []Row
	pendingGroup int
}

// add appends row to an existing element of groups. Call flush before reading groups.
func (g *rowGroups[Row]) add(group int, row Row) {
	if group != g.pendingGroup {
		g.flush()
		g.pendingGroup = group
	}
	g.pendingRows = append(g.pendingRows, row)
}

func (g *rowGroups[Row]) flush() {
	if len(g.pendingRows) > 0 {
		g.groups[g.pendingGroup] = append(g.groups[g.pendingGroup], g.pendingRows...)
		g.pendingRows = g.pendingRows[:0]
	}
}
