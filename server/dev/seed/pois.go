package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
)

// poiRecord is an item of data/pois/*.json.
type poiRecord struct {
	catalogue.POI
	// DailyHours is a short form of WeeklyHours, for one period that is the same on every open day.
	DailyHours *dailyHours
}

type dailyHours struct {
	Opens          clock.TimeOfDay
	Closes         clock.TimeOfDay
	ClosedWeekdays []time.Weekday
}

func (h dailyHours) toWeeklyHours() []catalogue.OpeningPeriod {
	var periods []catalogue.OpeningPeriod
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if !slices.Contains(h.ClosedWeekdays, weekday) {
			periods = append(periods, catalogue.OpeningPeriod{Weekday: weekday, Opens: h.Opens, Closes: h.Closes})
		}
	}
	return periods
}

func seedPOIs(ctx context.Context, service *catalogue.Service) error {
	storedPOIs, err := service.ListPOIs(ctx)
	if err != nil || len(storedPOIs) > 0 {
		return err
	}
	records, err := readJSONArrays[poiRecord]("data/pois/*.json")
	if err != nil {
		return err
	}
	var pois []catalogue.POI
	for _, record := range records {
		poi := record.POI
		poi.Published = true
		if record.DailyHours != nil {
			poi.WeeklyHours = record.DailyHours.toWeeklyHours()
		}
		// SavePOIs would name only an index, which spans several files.
		if err := poi.Validate(); err != nil {
			return fmt.Errorf("%s: %w", poi.Name.En, err)
		}
		pois = append(pois, poi)
	}
	return service.SavePOIs(ctx, pois)
}

// seedIllustrations gives each point of interest without a photo its category's illustration. The
// files are already in the stored format, so it bypasses Service.AddPhoto, whose conversion of one
// image per point of interest would add seconds to the first start.
func seedIllustrations(ctx context.Context, pool *pgxpool.Pool) error {
	for _, category := range catalogue.POICategories {
		illustration, err := files.ReadFile(fmt.Sprintf("illustrations/%s.jpg", category))
		if err != nil {
			return err
		}
		_, err = pool.Exec(ctx, `
			INSERT INTO poi_photos (id, poi_id, jpeg)
			SELECT gen_random_uuid(), id, $2 FROM pois
			WHERE category = $1 AND NOT EXISTS (SELECT FROM poi_photos WHERE poi_id = pois.id)`,
			category, illustration)
		if err != nil {
			return err
		}
	}
	return nil
}
