package importer

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// maxMatchDistanceMeters admits a corrected position, but separates namesakes in different towns.
const maxMatchDistanceMeters = 500

// matcher finds the item that has a row's name and lies near its position.
type matcher struct {
	entriesByName map[string][]*matchEntry
	entryCount    int
}

type matchEntry struct {
	Identity
	// index counts the entries in the order of their addition.
	index int
	// rowNumber is the row that has matched the entry, or 0.
	rowNumber int
}

func newMatcher() *matcher {
	return &matcher{entriesByName: map[string][]*matchEntry{}}
}

func (m *matcher) addEntry(identity Identity) *matchEntry {
	entry := &matchEntry{Identity: identity.normalize(), index: m.entryCount}
	m.entryCount++
	for _, name := range []string{entry.Name.Ja, entry.Name.En} {
		if name != "" {
			m.entriesByName[name] = append(m.entriesByName[name], entry)
		}
	}
	return entry
}

// findOrAddEntry returns the nearest match. English names decide only if either side has no
// Japanese name, because neighbours can share a translation such as "Station Square".
func (m *matcher) findOrAddEntry(identity Identity) *matchEntry {
	name := identity.normalize().Name
	var nearest *matchEntry
	nearestMeters := float64(maxMatchDistanceMeters)
	for _, key := range []string{name.Ja, name.En} {
		for _, entry := range m.entriesByName[key] {
			if name.Ja != "" && entry.Name.Ja != "" && name.Ja != entry.Name.Ja {
				continue
			}
			if meters := entry.Position.DistanceMeters(identity.Position); meters < nearestMeters {
				nearest, nearestMeters = entry, meters
			}
		}
	}
	if nearest == nil {
		return m.addEntry(identity)
	}
	return nearest
}

// normalize removes differences of case, width and spacing from the names.
func (i Identity) normalize() Identity {
	normalizeName := func(name string) string {
		return strings.Join(strings.Fields(strings.ToLower(norm.NFKC.String(name))), "")
	}
	i.Name.Ja, i.Name.En = normalizeName(i.Name.Ja), normalizeName(i.Name.En)
	return i
}
