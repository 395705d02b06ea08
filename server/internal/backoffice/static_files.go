package backoffice

import (
	"embed"
	"fmt"
	"hash/crc32"
	"io/fs"
	"net/http"
	"path"
	"sync"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/fonts"
)

//go:embed static
var staticFiles embed.FS

// getStaticVersion returns a checksum of the static files, so that a release changes their URLs.
var getStaticVersion = sync.OnceValue(func() uint32 {
	checksum := crc32.NewIEEE()
	// The files are embedded, so neither call can fail.
	paths, _ := fs.Glob(staticFiles, "static/*")
	for _, filePath := range paths {
		content, _ := staticFiles.ReadFile(filePath)
		checksum.Write(content)
	}
	return checksum.Sum32()
})

func getStaticURL(name string) string {
	return fmt.Sprintf("%s/static/%s?v=%x", homePath, name, getStaticVersion())
}

func serveStaticFile(c *requestContext) error {
	name := c.request.PathValue("name")
	files, filePath := staticFiles, "static/"+name
	if path.Ext(name) == ".ttf" {
		files, filePath = fonts.Files, "files/"+name
	}
	if _, err := fs.Stat(files, filePath); err != nil {
		return apperror.ErrNotFound
	}
	c.writer.Header().Set("Cache-Control", "public, max-age=2592000")
	http.ServeFileFS(c.writer, c.request, files, filePath)
	return nil
}
