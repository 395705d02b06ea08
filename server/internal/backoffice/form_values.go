package backoffice

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
)

// readFormValues reads a URL-encoded or multipart body. A file replaces a value of the same name.
func readFormValues(writer http.ResponseWriter, request *http.Request, maxBytes int64) (form.Values, error) {
	if request.ContentLength > maxBytes {
		return nil, apperror.ErrRequestTooLarge
	}
	request.Body = http.MaxBytesReader(writer, request.Body, maxBytes)
	err := request.ParseForm()
	if err == nil {
		err = request.ParseMultipartForm(maxBytes)
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.ErrRequestTooLarge
	}
	if err != nil && !errors.Is(err, http.ErrNotMultipart) {
		return nil, apperror.ErrValidationFailed.WithReason("body must be a form: %s", err)
	}

	values := form.Values{}
	for name := range request.PostForm {
		values[name] = request.PostForm.Get(name)
	}
	if request.MultipartForm != nil {
		for name, files := range request.MultipartForm.File {
			if values[name], err = readUploadedFile(files[0]); err != nil {
				return nil, err
			}
		}
	}
	return values, nil
}

func readUploadedFile(header *multipart.FileHeader) (string, error) {
	file, err := header.Open()
	if err != nil {
		return "", err
	}
	defer file.Close()
	content, err := io.ReadAll(file)
	return string(content), err
}
