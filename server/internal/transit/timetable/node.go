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

// nodeInterner adds to a timetable the nodes that its patterns use.
type nodeInterner struct {
	timetable      *Timetable
	isNamedByRule  map[tripSelector]bool
	nodeBySelector map[tripSelector]NodeIndex
}

func newNodeInterner(t *Timetable) *nodeInterner {
	isNamedByRule := map[tripSelector]bool{}
	for _, rule := range t.transferRules {
		isNamedByRule[rule.from], isNamedByRule[rule.to] = true, true
	}
	return &nodeInterner{timetable: t, isNamedByRule: isNamedByRule, nodeBySelector: map[tripSelector]NodeIndex{}}
}

// internNode returns the node at which trip serves childStop, and adds it if it is new.
func (n *nodeInterner) internNode(childStop ChildStopIndex, trip TripIndex) NodeIndex {
	t := n.timetable
	selector := tripSelector{childStop: childStop}
	if routeID := t.GetRoute(trip).ID; n.isNamedByRule[tripSelector{childStop: childStop, routeID: routeID}] {
		selector.routeID = routeID
	}
	if tripID := t.Trips[trip].ID; n.isNamedByRule[tripSelector{childStop: childStop, tripID: tripID}] {
		selector.tripID = tripID
	}
	node, found := n.nodeBySelector[selector]
	if !found {
		node = NodeIndex(len(t.Nodes))
		n.nodeBySelector[selector] = node
		t.Nodes = append(t.Nodes, Node{ChildStop: childStop, selector: selector})
		t.ChildStops[childStop].Nodes = append(t.ChildStops[childStop].Nodes, node)
	}
	return node
}
