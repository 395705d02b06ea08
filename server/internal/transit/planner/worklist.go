package planner

import (
	"math"

	"kinme.app/server/internal/transit/timetable"
)

// nodeSet is a set that is iterated and cleared in time proportional to its size.
type nodeSet struct {
	members  []timetable.NodeIndex
	contains []bool
}

func newNodeSet(nodeCount int) nodeSet { return nodeSet{contains: make([]bool, nodeCount)} }

func (s *nodeSet) add(node timetable.NodeIndex) {
	if !s.contains[node] {
		s.contains[node] = true
		s.members = append(s.members, node)
	}
}

func (s *nodeSet) clear() {
	for _, node := range s.members {
		s.contains[node] = false
	}
	s.members = s.members[:0]
}

const notQueued = math.MaxInt32

// patternQueue holds the patterns to scan in a round, each with its first position to board at.
type patternQueue struct {
	members        []patternIndex
	firstPositions []int32
}

func (q *patternQueue) reserve(patternCount int) {
	for len(q.firstPositions) < patternCount {
		q.firstPositions = append(q.firstPositions, notQueued)
	}
}

func (q *patternQueue) add(patternVisit visit) {
	if q.firstPositions[patternVisit.pattern] == notQueued {
		q.members = append(q.members, patternVisit.pattern)
	}
	q.firstPositions[patternVisit.pattern] = min(q.firstPositions[patternVisit.pattern], patternVisit.position)
}

func (q *patternQueue) clear() {
	for _, index := range q.members {
		q.firstPositions[index] = notQueued
	}
	q.members = q.members[:0]
}
