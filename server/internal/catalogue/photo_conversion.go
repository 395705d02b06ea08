package catalogue

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"
	"slices"

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"kinme.app/server/internal/apperror"
)

const (
	// MaxPhotoBytes is the maximum size of an uploaded image file.
	MaxPhotoBytes = 10 << 20
	// MaxPhotoPixels bounds the decoder's memory. It admits a 24-megapixel camera's images.
	MaxPhotoPixels = 25_000_000

	maxStoredEdgePixels = 1600
	jpegQuality         = 82
	photoField          = "photo"
)

// photoFormats is checked because any linked package can register further decoders.
var photoFormats = []string{"jpeg", "png", "webp"}

// convertPhoto returns source as an upright JPEG that fits maxStoredEdgePixels. Encoding it anew
// removes its metadata, such as the camera's position.
func convertPhoto(source io.Reader) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(source, MaxPhotoBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read the photo: %w", err)
	}
	decoded, err := decodePhoto(data)
	if err != nil {
		return nil, err
	}
	upright := applyOrientation(resizePhoto(decoded), readOrientation(data))
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, upright, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}

func decodePhoto(data []byte) (image.Image, error) {
	if len(data) > MaxPhotoBytes {
		return nil, apperror.NewFieldError(photoField, "must be at most %d MB", MaxPhotoBytes>>20)
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(photoFormats, format) || header.Width < 1 || header.Height < 1 {
		return nil, apperror.NewFieldError(photoField, "must be a JPEG, PNG or WebP image")
	}
	if header.Width > MaxPhotoPixels/header.Height {
		return nil, apperror.NewFieldError(photoField, "must have at most %d pixels, got %d x %d",
			MaxPhotoPixels, header.Width, header.Height)
	}
	decoded, _, err := image.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, apperror.NewFieldError(photoField, "cannot be decoded: %s", err)
	}
	return decoded, nil
}

// resizePhoto never enlarges. It draws on white because JPEG has no transparency.
func resizePhoto(source image.Image) *image.RGBA {
	size := source.Bounds().Size()
	if longEdge := max(size.X, size.Y); longEdge > maxStoredEdgePixels {
		size = size.Mul(maxStoredEdgePixels).Div(longEdge)
	}
	resized := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.Draw(resized, resized.Bounds(), image.White, image.Point{}, draw.Src)
	draw.BiLinear.Scale(resized, resized.Bounds(), source, source.Bounds(), draw.Over, nil)
	return resized
}
