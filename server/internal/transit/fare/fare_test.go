package fare_test

import (
	"testing"

	"kinme.app/server/internal/transit/fare"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func TestFindFareFromAThroughBToC(t *testing.T) {
	for name, testCase := range map[string]struct {
		// fares are rows of fare_id,price,currency_type,agency_id.
		fares []string
		// rules are rows of fare_id,route_id,origin_id,destination_id,contains_id.
		rules    []string
		expected *int
	}{
		"feed without fares is unknown":         {},
		"only fare without rules is flat":       {[]string{"F,200,JPY"}, nil, new(200)},
		"free ride is known":                    {[]string{"F,0,JPY"}, nil, new(0)},
		"two prices without rules are unknown":  {[]string{"F,200,JPY", "G,300,JPY"}, nil, nil},
		"each agency has its own flat fare":     {[]string{"F,200,JPY,rail", "G,300,JPY,bus"}, nil, new(300)},
		"unused fare is no flat fare":           {[]string{"F,100,JPY", "G,300,JPY"}, []string{"G,R2"}, nil},
		"rule without conditions is flat":       {[]string{"F,200,JPY"}, []string{"F,,,"}, new(200)},
		"route matches":                         {[]string{"F,200,JPY", "G,300,JPY"}, []string{"F,R2", "G,R1"}, new(300)},
		"origin and destination match":          {[]string{"F,200,JPY"}, []string{"F,R1,ZA,ZC"}, new(200)},
		"opposite direction is unknown":         {[]string{"F,200,JPY"}, []string{"F,R1,ZC,ZA"}, nil},
		"origin alone matches":                  {[]string{"F,200,JPY"}, []string{"F,,ZA,"}, new(200)},
		"destination alone matches":             {[]string{"F,200,JPY"}, []string{"F,,,ZC"}, new(200)},
		"cheapest match wins":                   {[]string{"F,500,JPY", "G,300,JPY"}, []string{"F,R1", "G,,ZA,ZC"}, new(300)},
		"another agency's fare is unknown":      {[]string{"F,200,JPY,rail"}, []string{"F,,ZA,ZC"}, nil},
		"another currency is unknown":           {[]string{"F,2,USD", "G,900,JPY"}, []string{"F,,ZA,ZC", "G,R1"}, nil},
		"invalid price is unknown":              {[]string{"F,-1,JPY", "G,900,JPY"}, []string{"F,,ZA,ZC", "G,R1"}, nil},
		"fare with an invalid rule is not flat": {[]string{"F,200,JPY"}, []string{"F,missing"}, nil},
		"all contained zones match":             {[]string{"F,200,JPY"}, []string{"F,,,,ZC", "F,,,,ZA", "F,,,,ZB"}, new(200)},
		"zones of another rule do not restrict": {
			[]string{"F,200,JPY"}, []string{"F,,ZA,ZC", "F,,,,ZA", "F,,,,ZD"}, new(200),
		},
		"ride beyond the zones is unknown": {[]string{"F,200,JPY"}, []string{"F,,,,ZA", "F,,,,ZC"}, nil},
		"ride through fewer zones is unknown": {
			[]string{"F,200,JPY"}, []string{"F,,,,ZA", "F,,,,ZB", "F,,,,ZC", "F,,,,ZD"}, nil,
		},
	} {
		t.Run(name, func(t *testing.T) {
			table := fare.NewTable(gtfstest.LoadFeed(t, gtfstest.Files{
				"agency.txt":          gtfstest.AppendRows("agency.txt", "rail,伊豆鉄道,Asia/Tokyo"),
				"routes.txt":          gtfstest.AppendRows("routes.txt", "R2,bus,,山線,3,"),
				"fare_attributes.txt": "fare_id,price,currency_type,agency_id\n" + gtfstest.JoinRows(testCase.fares...),
				"fare_rules.txt": "fare_id,route_id,origin_id,destination_id,contains_id\n" +
					gtfstest.JoinRows(testCase.rules...),
			}))

			actual := table.FindFare(0, []gtfs.StopIndex{0, 1, 2})

			assert.Equal(t, actual, testCase.expected)
		})
	}
}

func TestFareIsUnknownWhenRulesAreUnreadable(t *testing.T) {
	table := fare.NewTable(gtfstest.LoadFeed(t, gtfstest.Files{
		"fare_attributes.txt": gtfstest.JoinRows("fare_id,price,currency_type", "F,200,JPY"),
		"fare_rules.txt":      gtfstest.JoinRows("fare,origin_id,destination_id", "F,ZA,ZB"),
	}))

	assert.Equal(t, table.FindFare(0, []gtfs.StopIndex{0, 1, 2}), nil)
}
