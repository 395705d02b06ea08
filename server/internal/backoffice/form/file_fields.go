package form

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"errors"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/geo"
)

// MaxGeoJSONBytes is the maximum size of an uploaded outline.
const MaxGeoJSONBytes = 1 << 20

// retainedFilePrefix tells a file that the page sent back, encoded, from a new upload.
const retainedFilePrefix = "base64url:"

var (
	geoJSONUpload   = Upload{Accept: ".geojson,.json", MaxBytes: MaxGeoJSONBytes}
	errFileRequired = errors.New("a file is required")
)

// BindFile returns a field for a file's content. Whoever reads the content enforces upload's limits.
func BindFile(name string, upload Upload, target *[]byte) *Field {
	parse := func(content string) ([]byte, error) { return []byte(content), nil }
	return bindUpload(name, upload, target, parse, func([]byte) string { return "" })
}

// BindRetainedFile returns a field for a required file that a repeated submission keeps.
func BindRetainedFile(name string, upload Upload, target *[]byte) *Field {
	parse := func(content string) (data []byte, err error) {
		data = []byte(content)
		if encoded, isRetained := strings.CutPrefix(content, retainedFilePrefix); isRetained {
			data, err = base64.RawURLEncoding.DecodeString(encoded)
		}
		if len(data) == 0 {
			return nil, errFileRequired
		}
		return data, cmp.Or(err, upload.checkSize(len(data)))
	}
	format := func(data []byte) string {
		if len(data) == 0 {
			return ""
		}
		return retainedFilePrefix + base64.RawURLEncoding.EncodeToString(data)
	}
	return bindUpload(name, upload, target, parse, format)
}

// BindPolygon returns a field for a GeoJSON file.
func BindPolygon(name string, target *geo.Polygon) *Field {
	return bindUpload(name, geoJSONUpload, target, parsePolygon, formatPolygon).WithKey("polygon")
}

// bindUpload keeps the formatted value, never the uploaded bytes, in Input.Text. A browser cannot
// refill a file input, so the page sends that text back unless another file is chosen.
func bindUpload[T any](
	name string, upload Upload, target *T, parse func(string) (T, error), format func(T) string,
) *Field {
	input := bindInput(name, target, parse, format)
	parseContent := input.parse
	input.parse = func(content string) error {
		err := parseContent(content)
		input.Text = format(*target)
		return err
	}
	field := newField(name, WidgetFile, input)
	field.Upload = upload
	return field
}

func (u Upload) checkSize(byteCount int) error {
	if byteCount > u.MaxBytes {
		return &messageError{message: i18n.GetText("form.fileTooLarge", u.GetMaxMegabytes())}
	}
	return nil
}

func formatPolygon(polygon geo.Polygon) string {
	if len(polygon) == 0 {
		return ""
	}
	data, _ := json.Marshal(polygon) // A valid polygon has only finite coordinates.
	return string(data)
}

func parsePolygon(content string) (geo.Polygon, error) {
	if content == "" {
		return nil, errFileRequired
	}
	if err := geoJSONUpload.checkSize(len(content)); err != nil {
		return nil, err
	}
	polygon, err := geo.ParseGeoJSON([]byte(content))
	if countError, ok := errors.AsType[*geo.PolygonCountError](err); ok {
		return nil, newPolygonError("polygonCount", countError.Count)
	}
	if err != nil {
		return nil, newPolygonError("notGeoJson")
	}
	if polygon.Validate() != nil {
		return nil, describeInvalidPolygon(polygon)
	}
	return polygon, nil
}

func describeInvalidPolygon(polygon geo.Polygon) error {
	positions := slices.Concat(polygon...)
	isOutOfRange := func(position orb.Point) bool { return !geo.Point{Lat: position.Lat(), Lng: position.Lon()}.IsValid() }
	switch {
	case len(positions) > geo.MaxPolygonPositionCount:
		return newPolygonError("tooManyPositions", len(positions), geo.MaxPolygonPositionCount)
	case slices.ContainsFunc(positions, isOutOfRange):
		return newPolygonError("outOfRange")
	default:
		return newPolygonError("invalidShape")
	}
}

func newPolygonError(key string, args ...any) error {
	return &messageError{message: i18n.GetText("polygonError."+key, args...)}
}
