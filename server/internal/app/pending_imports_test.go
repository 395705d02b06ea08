package app_test

import (
	_ "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	_ "github.com/klauspost/compress/zip"
	_ "github.com/paulmach/orb/quadtree"
	_ "github.com/signintech/gopdf"
	_ "github.com/twpayne/go-polyline"
	_ "golang.org/x/crypto/blake2b"
	_ "golang.org/x/image/draw"
	_ "golang.org/x/text/encoding/japanese"
	_ "google.golang.org/protobuf/proto"
	_ "pgregory.net/rapid"
)
