package planner_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/texttimetable"
)

const (
	seedCount         = 100
	queryCountPerSeed = 8
)

type scenario struct {
	hasRealtime, hasPasses bool
}

// runScenario calls check with random queries on random timetables. check reports whether the query
// had an answer, so that a generator that produces none cannot pass.
func runScenario(t *testing.T, options scenario, check func(checker *reference, query planner.Query) bool) {
	t.Helper()
	answerCount := 0
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		text := texttimetable.CreateRandomText(random)
		reference := newReference(texttimetable.LoadFeed(t, text))
		if options.hasRealtime {
			reference.setOverlay(createRandomOverlay(random, reference))
		}
		for range queryCountPerSeed {
			if check(reference, createRandomQuery(random, reference, options)) {
				answerCount++
			}
			if t.Failed() {
				t.Fatalf("seed %d has the timetable:\n%s", seed, text)
			}
		}
	}
	if expected := seedCount * queryCountPerSeed / 4; answerCount < expected {
		t.Errorf("%d queries had an answer, expected at least %d", answerCount, expected)
	}
}

func createRandomQuery(random *rand.Rand, checker *reference, options scenario) planner.Query {
	ids := append([]string{"A+700", "B+1200", "E+450"}, texttimetable.RandomStopIDs...)
	order := random.Perm(len(ids))
	minute := random.IntN(4)*24*60 - 150 + random.IntN(330)
	query := planner.Query{
		From:     checker.getEndpoint(ids[order[0]]),
		To:       checker.getEndpoint(ids[order[1]]),
		Time:     texttimetable.DefaultDate.Start().Add(time.Duration(minute*60+random.IntN(2)*30) * time.Second),
		ArriveBy: random.IntN(2) == 0,
	}
	if options.hasPasses {
		bus, train := routing.ModeBus, routing.ModeTrain
		query.Coverages = []routing.Coverage{
			{Modes: []routing.Mode{bus, train}, Area: texttimetable.NewArea("A", texttimetable.Pick(random, "B", "C", "D"))},
			{Modes: []routing.Mode{texttimetable.Pick(random, bus, train)}, Area: texttimetable.NewArea("B", "F")},
		}
	}
	return query
}

func createRandomOverlay(random *rand.Rand, checker *reference) *timetable.Overlay {
	updates := map[timetable.Run]timetable.RunUpdate{}
	for range 2 * len(checker.feed.Trips) {
		trip := texttimetable.Pick(random, checker.feed.Trips...)
		run := texttimetable.GetRun(checker.timetable, trip.ID)
		run.ServiceDate = run.ServiceDate.AddDays(random.IntN(5) - 1)
		if len(trip.Frequencies) > 0 || !checker.timetable.IsScheduled(run) {
			continue
		}
		delays, minutes := make([]int, len(trip.StopTimes)), random.IntN(40)-5
		for position := range delays {
			delays[position] = texttimetable.Pick(random,
				minutes, minutes, minutes, minutes+9, minutes-9, texttimetable.NoData, texttimetable.Skipped)
		}
		update := texttimetable.NewDelays(delays...)
		update.Cancelled = random.IntN(8) == 0
		updates[run] = update
	}
	return timetable.NewOverlay(checker.timetable, updates)
}

var scenarios = map[string]scenario{
	"scheduled":               {},
	"real-time":               {hasRealtime: true},
	"pass-only":               {hasPasses: true},
	"real-time and pass-only": {hasRealtime: true, hasPasses: true},
}

func TestItinerariesAgreeWithBruteForceInBothDirections(t *testing.T) {
	t.Parallel()
	for name, scenario := range scenarios {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			runScenario(t, scenario, func(checker *reference, query planner.Query) bool {
				return checker.checkQuery(t, query)
			})
		})
	}
}

func TestLastReturnAgreesWithBruteForce(t *testing.T) {
	t.Parallel()
	for name, scenario := range scenarios {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			runScenario(t, scenario, func(checker *reference, query planner.Query) bool {
				return checker.checkLastReturn(t, query)
			})
		})
	}
}
