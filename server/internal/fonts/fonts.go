// Package fonts embeds Kinme's typefaces: Inter for Latin text and figures, and BIZ UDPGothic for
// Japanese. Both are under the SIL Open Font License, whose texts are embedded with them.
package fonts

import "embed"

// The paths of the TrueType fonts in Files.
const (
	LatinRegular    = "files/Inter-Regular.ttf"
	LatinBold       = "files/Inter-Bold.ttf"
	JapaneseRegular = "files/BIZUDPGothic-Regular.ttf"
	JapaneseBold    = "files/BIZUDPGothic-Bold.ttf"
)

// Files holds the fonts and their licences.
//
//go:embed files
var Files embed.FS
