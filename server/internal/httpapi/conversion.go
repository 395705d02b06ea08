package httpapi

// mapSlice converts each item. The result is never nil, so it encodes as [] and not as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	result := make([]To, len(items))
	for index, item := range items {
		result[index] = convert(item)
	}
	return result
}

// replaceNilSlice returns an empty slice for nil, so that it encodes as [] and not as null.
func replaceNilSlice[T any](items []T) []T {
	if items == nil {
		return []T{}
	}
	return items
}

// omitZero returns nil for the zero value, which leaves an optional field out of a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero returns an optional request field's value, or the zero value when it is absent.
func getOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
