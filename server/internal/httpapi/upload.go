package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"crewline/internal/apperror"
)

const uploadFieldName = "file"

// upload is the file of a multipart request. Filename comes from the client and is never a path to use.
type upload struct {
	Filename string
	Content  []byte
}

// readUpload returns the part named "file", which may have at most maxBytes.
func readUpload(form *multipart.Reader, maxBytes int64) (upload, error) {
	errMalformed := apperror.Malformed("the request body is not valid multipart/form-data")
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return upload{}, apperror.InvalidField(uploadFieldName, apperror.FieldRequired)
		}
		if err != nil {
			return upload{}, errMalformed
		}
		if part.FormName() != uploadFieldName {
			continue
		}

		content, err := io.ReadAll(io.LimitReader(part, maxBytes+1))
		if err != nil {
			return upload{}, errMalformed
		}
		if int64(len(content)) > maxBytes {
			return upload{}, apperror.TooLarge(fmt.Sprintf("file has more than %d bytes", maxBytes))
		}
		return upload{Filename: part.FileName(), Content: content}, nil
	}
}
