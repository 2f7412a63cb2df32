package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodeJPEG returns an image that differs for each width.
func EncodeJPEG(t *testing.T, width int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, 8)), nil))
	return content.Bytes()
}
