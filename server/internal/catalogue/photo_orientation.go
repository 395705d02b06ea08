package catalogue

import (
	"bytes"
	"encoding/binary"
	"image"
)

const (
	jpegExifMarker     = 0xE1
	exifOrientationTag = 0x0112
	exifEntryBytes     = 12
)

// orientation is the transform that makes an image upright: the mirrors first, then the transposition.
type orientation struct {
	mirrorX, mirrorY, transpose bool
}

var orientationByExifValue = map[uint16]orientation{
	2: {mirrorX: true},
	3: {mirrorX: true, mirrorY: true},
	4: {mirrorY: true},
	5: {transpose: true},
	6: {mirrorY: true, transpose: true},
	7: {mirrorX: true, mirrorY: true, transpose: true},
	8: {mirrorX: true, transpose: true},
}

// readOrientation reads a JPEG file's Exif orientation, which image/jpeg ignores. Phones store a
// portrait photo as landscape pixels with this tag. Any other data gives the identity.
func readOrientation(data []byte) orientation {
	segments, isJPEG := bytes.CutPrefix(data, []byte{0xFF, 0xD8})
	for isJPEG && len(segments) >= 4 && segments[0] == 0xFF {
		end := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if end < 4 || end > len(segments) {
			break
		}
		tiff, hasExifPrefix := bytes.CutPrefix(segments[4:end], []byte("Exif\x00\x00"))
		if segments[1] == jpegExifMarker && hasExifPrefix {
			return orientationByExifValue[findOrientationValue(tiff)]
		}
		segments = segments[end:]
	}
	return orientation{}
}

// findOrientationValue searches the first image file directory of tiff, and returns 0 without the tag.
func findOrientationValue(tiff []byte) uint16 {
	if len(tiff) < 8 {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entryCount, entries := int(byteOrder.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/exifEntryBytes) {
		if entry := entries[index*exifEntryBytes:]; byteOrder.Uint16(entry) == exifOrientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}

func applyOrientation(source *image.RGBA, transform orientation) *image.RGBA {
	if transform == (orientation{}) {
		return source
	}
	size := source.Bounds().Size()
	bounds := source.Bounds()
	if transform.transpose {
		bounds = image.Rect(0, 0, size.Y, size.X)
	}
	result := image.NewRGBA(bounds)
	for y := range size.Y {
		for x := range size.X {
			target := transform.mapPoint(image.Pt(x, y), size)
			result.SetRGBA(target.X, target.Y, source.RGBAAt(x, y))
		}
	}
	return result
}

func (o orientation) mapPoint(point, size image.Point) image.Point {
	if o.mirrorX {
		point.X = size.X - 1 - point.X
	}
	if o.mirrorY {
		point.Y = size.Y - 1 - point.Y
	}
	if o.transpose {
		point.X, point.Y = point.Y, point.X
	}
	return point
}
