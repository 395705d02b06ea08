package timetable

// Node is a child stop as seen by the trips to which the same transfer rules apply there. A child
// stop has one node, and one more for each route and trip that a rule names at it. A search thus
// honours every rule without knowing of them.
type Node struct {
	ChildStop ChildStopIndex
	// Transfers lists the changes after alighting here, including that to this same node.
	Transfers []Transfer
	selector  tripSelector
}

func (t *Timetable) getSelectorsNamedByRules() map[tripSelector]bool {
	isNamedByRule := map[tripSelector]bool{}
	for _, rule := range t.transferRules {
		isNamedByRule[rule.from], isNamedByRule[rule.to] = true, true
	}
	return isNamedByRule
}

// internNode returns the node at which trip serves childStop, and adds it if it is new.
func (t *Timetable) internNode(childStop ChildStopIndex, trip TripIndex, isNamedByRule map[tripSelector]bool) NodeIndex {
	selector := tripSelector{childStop: childStop}
	if routeID := t.GetRoute(trip).ID; isNamedByRule[tripSelector{childStop: childStop, routeID: routeID}] {
		selector.routeID = routeID
	}
	if tripID := t.Trips[trip].ID; isNamedByRule[tripSelector{childStop: childStop, tripID: tripID}] {
		selector.tripID = tripID
	}
	for _, node := range t.ChildStops[childStop].Nodes {
		if t.Nodes[node].selector == selector {
			return node
		}
	}
	node := NodeIndex(len(t.Nodes))
	t.Nodes = append(t.Nodes, Node{ChildStop: childStop, selector: selector})
	t.ChildStops[childStop].Nodes = append(t.ChildStops[childStop].Nodes, node)
	return node
}
