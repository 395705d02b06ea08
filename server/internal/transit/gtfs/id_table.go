package gtfs

import "bytes"

// idTable maps the ids that one file defines to their indices. The id of a row that was left out
// maps to None, so that rows which refer to it are left out too, without a problem of their own.
type idTable[Index ~int32] struct {
	fileName string
	indices  map[string]Index
}

// reference is an id with the index that it resolved to.
type reference struct {
	id    []byte
	index int32
}

func newIDTable[Index ~int32](fileName string) idTable[Index] {
	return idTable[Index]{fileName, map[string]Index{}}
}

// defineID registers the current row's id, and returns it. Call it after validating the row.
func (ids idTable[Index]) defineID(rows *table, field column, index int) string {
	id := rows.parseText(field)
	if existing, isDefined := ids.indices[id]; isDefined && existing != None {
		rows.rejectValue(field, "is a duplicate")
		return id
	}
	if !rows.isRowValid {
		index = None
	}
	ids.indices[id] = Index(index)
	return id
}

// resolveID returns the index of the id in field, or None if it is blank. It rejects the row of an
// unknown id.
func (ids idTable[Index]) resolveID(rows *table, field column) Index {
	id := rows.getField(field.index)
	if len(id) == 0 {
		return None
	}
	last := &rows.lastReferences[field.index]
	if bytes.Equal(id, last.id) {
		return Index(last.index)
	}
	index, isDefined := ids.indices[string(id)]
	if !isDefined {
		rows.rejectValue(field, "is not in "+ids.fileName)
		return None
	}
	if index == None {
		rows.isRowValid = false
		return None
	}
	last.id, last.index = append(last.id[:0], id...), int32(index)
	return index
}
