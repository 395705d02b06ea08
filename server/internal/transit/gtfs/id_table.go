package gtfs

// idTable maps the ids that one file defines to their indices. The id of a row that was left out
// maps to None, so that rows which refer to it are left out too, without a problem of their own.
type idTable[Index ~int32] struct {
	fileName  string
	entries   map[string]*idEntry
	lastEntry *idEntry
}

type idEntry struct {
	id    string
	index int32
	// successor is the entry whose id last followed this one in a column, or nil.
	successor *idEntry
}

func newIDTable[Index ~int32](fileName string) idTable[Index] {
	return idTable[Index]{fileName: fileName, entries: map[string]*idEntry{}}
}

// findOrCreateEntry gives a new entry the index None.
func (t *idTable[Index]) findOrCreateEntry(id string) *idEntry {
	if entry := t.entries[id]; entry != nil {
		return entry
	}
	entry := &idEntry{id: id, index: None}
	if t.lastEntry != nil {
		t.lastEntry.successor = entry
	}
	t.entries[id], t.lastEntry = entry, entry
	return entry
}

func (t *idTable[Index]) setIndex(id string, index Index) {
	t.findOrCreateEntry(id).index = int32(index)
}

// getIndex returns None for an id that is not defined, and for that of a row that was left out.
func (t *idTable[Index]) getIndex(id string) (index Index, isDefined bool) {
	if entry := t.entries[id]; entry != nil {
		return Index(entry.index), true
	}
	return None, false
}

// defineID registers the current row's id, and returns it. Call it after validating the row.
func (t *idTable[Index]) defineID(rows *table, field column, index int) string {
	entry := t.findOrCreateEntry(rows.parseText(field))
	if entry.index != None {
		rows.rejectValue(field, "is a duplicate")
	} else if rows.isRowValid {
		entry.index = int32(index)
	}
	return entry.id
}

// resolveID returns the index of the id in field, or None if it is blank. It rejects the row of an
// unknown id.
func (t *idTable[Index]) resolveID(rows *table, field column) Index {
	id := rows.getUntrimmedField(field.index)
	if len(id) == 0 {
		return None
	}
	entry := t.findEntry(id, rows.previousEntries[field.index])
	if entry == nil {
		if id = rows.getField(field.index); len(id) == 0 {
			return None
		}
		if entry = t.entries[string(id)]; entry == nil {
			rows.rejectValue(field, "is not in "+t.fileName)
			return None
		}
	}
	rows.previousEntries[field.index] = entry
	if entry.index == None {
		rows.isRowValid = false
	}
	return Index(entry.index)
}

// findEntry avoids most map lookups. A column either repeats the previous row's id, like trip_id in
// stop_times.txt, or repeats an earlier sequence of ids, like stop_id.
func (t *idTable[Index]) findEntry(id []byte, previous *idEntry) *idEntry {
	switch {
	case previous == nil:
		return t.entries[string(id)]
	case previous.id == string(id):
		return previous
	case previous.successor == nil || previous.successor.id != string(id):
		previous.successor = t.entries[string(id)]
	}
	return previous.successor
}
