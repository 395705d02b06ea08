package gtfs

import (
	"bytes"

	"kinme.app/server/internal/locale"
)

// headsignColumn translates and interns the headsigns of trips.txt or stop_times.txt.
type headsignColumn struct {
	loader                   *loader
	rows                     *table
	headsign, trip, sequence column
	// indexByValue is nil if translations for single records let equal values differ.
	indexByValue map[string]HeadsignIndex
	lastValue    []byte
	lastIndex    HeadsignIndex
}

func (l *loader) findHeadsignColumn(rows *table, name string) *headsignColumn {
	headsigns := &headsignColumn{
		loader:    l,
		rows:      rows,
		headsign:  rows.findColumn(name),
		trip:      rows.findColumn("trip_id"),
		sequence:  rows.findColumn("stop_sequence"),
		lastIndex: None,
	}
	if !l.translations.hasRecordsByField[name] {
		headsigns.indexByValue = map[string]HeadsignIndex{}
	}
	return headsigns
}

func (c *headsignColumn) parseHeadsign() HeadsignIndex {
	if c.indexByValue == nil {
		return c.translateHeadsign()
	}
	if value := c.rows.getUntrimmedField(c.headsign.index); !bytes.Equal(value, c.lastValue) {
		index, exists := c.indexByValue[string(value)]
		if !exists {
			index = c.translateHeadsign()
			c.indexByValue[string(value)] = index
		}
		c.lastValue, c.lastIndex = append(c.lastValue[:0], value...), index
	}
	return c.lastIndex
}

func (c *headsignColumn) translateHeadsign() HeadsignIndex {
	key := createTranslationKey(c.rows, c.headsign, c.rows.getValue(c.trip))
	key.recordSubID = c.rows.getValue(c.sequence)
	return c.loader.internHeadsign(c.loader.translations.translateText(key))
}

func (l *loader) internHeadsign(text locale.Text) HeadsignIndex {
	if text.IsZero() {
		return None
	}
	index, exists := l.headsigns[text]
	if !exists {
		index = HeadsignIndex(len(l.feed.Headsigns))
		l.headsigns[text] = index
		l.feed.Headsigns = append(l.feed.Headsigns, text)
	}
	return index
}
