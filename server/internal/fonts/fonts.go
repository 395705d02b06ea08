// Package fonts embeds Kinme's typefaces: Inter for Latin text and figures, BIZ UDPGothic for
// Japanese, and subsets of Noto Sans for other names. README.md gives their sources and licences.
package fonts

import "embed"

// The paths of the TrueType fonts in Files.
const (
	LatinRegular    = "files/Inter-Regular.ttf"
	LatinBold       = "files/Inter-Bold.ttf"
	JapaneseRegular = "files/BIZUDPGothic-Regular.ttf"
	JapaneseBold    = "files/BIZUDPGothic-Bold.ttf"
)

// Fallbacks lists the paths of the fonts for characters that the others lack. They have no bold weight.
var Fallbacks = []string{
	"files/NotoSansSC-Subset.ttf",
	"files/NotoSansKR-Subset.ttf",
	"files/NotoSansTC-Subset.ttf",
	"files/NotoSansJP-Subset.ttf",
}

// Files holds the fonts and their licences.
//
//go:embed files
var Files embed.FS
