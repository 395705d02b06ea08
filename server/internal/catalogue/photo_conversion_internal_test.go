package catalogue

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"strings"
	"testing"

	"kinme.app/server/test/assert"
)

// onePixelWebP is a lossless WebP image of 1 x 1 pixels.
const onePixelWebP = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"

func encodeTransparentPNG(tb testing.TB, width, height int) []byte {
	tb.Helper()
	var encoded bytes.Buffer
	assert.NoError(tb, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// encodeOrientedJPEG returns a black 32 x 16 image whose top left corner is white.
func encodeOrientedJPEG(tb testing.TB, orientationValue byte) []byte {
	tb.Helper()
	source := image.NewGray(image.Rect(0, 0, 32, 16))
	draw.Draw(source, image.Rect(0, 0, 8, 8), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	assert.NoError(tb, jpeg.Encode(&encoded, source, nil))
	segmentStart := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01")
	segmentEnd := []byte{0, orientationValue, 0, 0, 0, 0, 0, 0}
	return slices.Concat(encoded.Bytes()[:2], segmentStart, segmentEnd, encoded.Bytes()[2:])
}

func convertAndDecode(t *testing.T, upload []byte) image.Image {
	t.Helper()
	converted, err := convertPhoto(bytes.NewReader(upload))
	assert.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(converted))
	assert.NoError(t, err)
	return decoded
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestPhotoIsShrunkToFitAndNeverEnlarged(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{
		{3200, 100}: {1600, 50},
		{100, 3200}: {50, 1600},
		{5000, 1}:   {1600, 1},
		{40, 30}:    {40, 30},
	} {
		assert.Equal(t, convertAndDecode(t, encodeTransparentPNG(t, size.X, size.Y)).Bounds().Size(), expected)
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	assert.Equal(t, isWhite(convertAndDecode(t, encodeTransparentPNG(t, 8, 8)).At(4, 4)), true)
}

func TestWebPIsAccepted(t *testing.T) {
	assert.Equal(t, convertAndDecode(t, []byte(onePixelWebP)).Bounds().Size(), image.Pt(1, 1))
}

func TestExifOrientationIsApplied(t *testing.T) {
	for value, expectedCorner := range map[byte]image.Point{
		1: {0, 0}, 2: {31, 0}, 3: {31, 15}, 4: {0, 15}, 5: {0, 0}, 6: {15, 0}, 7: {15, 31}, 8: {0, 31},
	} {
		actual := convertAndDecode(t, encodeOrientedJPEG(t, value))

		if !isWhite(actual.At(expectedCorner.X, expectedCorner.Y)) {
			t.Errorf("orientation %d: pixel %v is not white", value, expectedCorner)
		}
	}
}

func TestUnusablePhotoIsRefusedWithItsCause(t *testing.T) {
	var gifUpload bytes.Buffer
	assert.NoError(t, gif.Encode(&gifUpload, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	// The frame header claims 60,000 x 60,000 pixels, which decoding would allocate.
	oversizedJPEG := encodeOrientedJPEG(t, 1)
	binary.BigEndian.PutUint32(oversizedJPEG[bytes.Index(oversizedJPEG, []byte{0xFF, 0xC0})+5:], 60_000<<16|60_000)

	for name, testCase := range map[string]struct {
		upload         []byte
		expectedReason string
	}{
		"empty":           {nil, "must be a JPEG, PNG or WebP"},
		"SVG":             {[]byte(`<svg onload="alert(1)"/>`), "must be a JPEG, PNG or WebP"},
		"GIF":             {gifUpload.Bytes(), "must be a JPEG, PNG or WebP"},
		"truncated":       {encodeTransparentPNG(t, 100, 100)[:60], "cannot be decoded"},
		"too many bytes":  {make([]byte, MaxPhotoBytes+1), "at most 10 MB"},
		"too many pixels": {oversizedJPEG, "got 60000 x 60000"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := convertPhoto(bytes.NewReader(testCase.upload))

			if err == nil || !strings.Contains(err.Error(), testCase.expectedReason) {
				t.Errorf("error = %v, expected it to contain %q", err, testCase.expectedReason)
			}
		})
	}
}

func FuzzReadOrientationIgnoresOtherFormats(f *testing.F) {
	f.Add(encodeOrientedJPEG(f, 6)[:64])
	f.Add([]byte(onePixelWebP))
	f.Fuzz(func(t *testing.T, data []byte) {
		if readOrientation(data) != (orientation{}) && !bytes.Contains(data, []byte("Exif")) {
			t.Errorf("data without an Exif segment has an orientation: %q", data)
		}
	})
}
