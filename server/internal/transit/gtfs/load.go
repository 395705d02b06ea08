package gtfs

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"strings"

	"github.com/klauspost/compress/zip"

	"kinme.app/server/internal/locale"
)

// Load reads the feed in the zip file or directory at path. Invalid rows become Feed.Problems; the
// error is for a feed that is unreadable, exceeds a limit or has no trip that runs.
func Load(path string) (*Feed, error) {
	info, err := os.Stat(path)
	switch {
	case err != nil:
		return nil, err
	case info.IsDir():
		return LoadFS(os.DirFS(path))
	case !info.Mode().IsRegular():
		return nil, fmt.Errorf("%s must be a zip file or a directory", path)
	case info.Size() > MaxFileBytes:
		return nil, fmt.Errorf("%w: zip must have at most %d bytes, got %d", ErrLimitExceeded, MaxFileBytes, info.Size())
	}
	archive, err := zip.OpenReader(path)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	defer archive.Close()
	return loadFiles(listZipFiles(&archive.Reader))
}

// LoadFS is Load for the files of a file system, such as an fstest.MapFS.
func LoadFS(fileSystem fs.FS) (*Feed, error) {
	files, err := listDirectoryFiles(fileSystem, ".", 1)
	if err != nil {
		return nil, err
	}
	return loadFiles(files)
}

// loader holds what the readers of later files need from earlier ones.
type loader struct {
	feed         *Feed
	problems     problemLog
	translations translations
	agencyIDs    idTable[AgencyIndex]
	stopIDs      idTable[StopIndex]
	zoneIDs      idTable[ZoneIndex]
	routeIDs     idTable[RouteIndex]
	serviceIDs   idTable[ServiceIndex]
	shapeIDs     idTable[ShapeIndex]
	tripIDs      idTable[TripIndex]
	fareIDs      idTable[FareIndex]
	headsigns    map[locale.Text]HeadsignIndex
	// tripRows holds the line number in trips.txt of each element of feed.Trips.
	tripRows []int
}

func newLoader() *loader {
	return &loader{
		feed:         &Feed{},
		problems:     problemLog{countByFile: map[string]int{}},
		translations: translations{entries: map[translationKey]translation{}, hasRecordsByField: map[string]bool{}},
		agencyIDs:    newIDTable[AgencyIndex](agencyFile),
		stopIDs:      newIDTable[StopIndex](stopsFile),
		zoneIDs:      newIDTable[ZoneIndex]("the zone_id values of " + stopsFile),
		routeIDs:     newIDTable[RouteIndex](routesFile),
		serviceIDs:   newIDTable[ServiceIndex](calendarFile + " or " + calendarDatesFile),
		shapeIDs:     newIDTable[ShapeIndex](shapesFile),
		tripIDs:      newIDTable[TripIndex](tripsFile),
		fareIDs:      newIDTable[FareIndex](fareAttributesFile),
		headsigns:    map[locale.Text]HeadsignIndex{},
	}
}

func loadFiles(files []sourceFile) (*Feed, error) {
	filesByName, err := selectFeedFiles(files)
	if err != nil {
		return nil, err
	}
	if err := checkFiles(filesByName); err != nil {
		return nil, err
	}
	feedLoader := newLoader()
	for _, schema := range fileSchemas {
		file, exists := filesByName[schema.name]
		if !exists {
			continue
		}
		if err := feedLoader.readFile(file, schema); err != nil {
			if schema.necessity != supplementary || errors.Is(err, ErrLimitExceeded) {
				return nil, fmt.Errorf("%s: %w", schema.name, err)
			}
			feedLoader.reportUnreadableFile(schema.name, err)
		}
	}
	feedLoader.removeIncompleteTrips()
	feedLoader.feed.Problems, feedLoader.feed.ProblemCount = feedLoader.problems.problems, feedLoader.problems.totalCount
	if first, _ := feedLoader.feed.GetCalendarRange(); first.IsZero() {
		return nil, &NoServiceError{Problems: feedLoader.feed.Problems, ProblemCount: feedLoader.feed.ProblemCount}
	}
	return feedLoader.feed, nil
}

// checkFiles refuses a feed for missing or oversized files before any is read.
func checkFiles(filesByName map[string]sourceFile) error {
	var missingNames []string
	for _, schema := range fileSchemas {
		file, exists := filesByName[schema.name]
		if !exists && schema.necessity == required {
			missingNames = append(missingNames, schema.name)
		}
		if file.sizeBytes > MaxFileBytes {
			return fmt.Errorf("%s: %w: must have at most %d bytes, got %d",
				schema.name, ErrLimitExceeded, MaxFileBytes, file.sizeBytes)
		}
	}
	if len(missingNames) > 0 {
		return fmt.Errorf("feed lacks %s", strings.Join(missingNames, ", "))
	}
	return nil
}

func (l *loader) readFile(file sourceFile, schema fileSchema) error {
	input, err := file.open()
	if err != nil {
		return err
	}
	defer input.Close()
	rows := &table{
		recordReader: newRecordReader(input),
		fileName:     schema.name,
		sizeBytes:    int(file.sizeBytes),
		problems:     &l.problems,
		maxRowCount:  schema.maxRowCount,
	}
	if err := rows.readHeader(strings.Fields(schema.requiredColumns)); err != nil {
		return err
	}
	schema.read(l, rows)
	return rows.err
}

func (l *loader) reportUnreadableFile(fileName string, err error) {
	l.problems.add(Problem{File: fileName, Message: err.Error()})
	if fileName == fareAttributesFile || fileName == fareRulesFile {
		// A fare whose rules were lost would pass for a flat fare.
		for index := range l.feed.Fares {
			l.feed.Fares[index].PriceJPY = None
		}
	}
}
