package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"crewline/internal/apperror"
)

const uploadFieldName = "file"

// readUpload returns the content of the part named "file", which may have at most maxBytes.
func readUpload(form *multipart.Reader, maxBytes int64) ([]byte, error) {
	errMalformed := apperror.Malformed("the request body is not valid multipart/form-data")
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.InvalidField(uploadFieldName, apperror.FieldRequired)
		}
		if err != nil {
			return nil, errMalformed
		}
		if part.FormName() != uploadFieldName {
			continue
		}

		content, err := io.ReadAll(io.LimitReader(part, maxBytes+1))
		if err != nil {
			return nil, errMalformed
		}
		if int64(len(content)) > maxBytes {
			return nil, apperror.TooLarge(fmt.Sprintf("file has more than %d bytes", maxBytes))
		}
		return content, nil
	}
}
