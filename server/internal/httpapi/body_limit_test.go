package httpapi_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

const maxJSONBodyBytes = 256 << 10

// exchangeRaw writes all of rawRequest before it reads, as simple clients do, and returns the response's status.
func exchangeRaw(t *testing.T, server *apitest.Server, rawRequest string) int {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	_, err = connection.Write([]byte(rawRequest))
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func formatRequestHead(method, path, contentType string, contentLength int) string {
	return fmt.Sprintf("%s %s HTTP/1.1\r\nHost: localhost\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
		method, openapi.BasePath+path, contentType, contentLength)
}

func TestJSONBodyOfExactlyTheLimitIsAccepted(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	postRawInvite(owner, fmt.Sprintf("%-*s", maxJSONBodyBytes, `{"email": "ana@example.com"}`)).RequireStatus(http.StatusCreated)
}

func TestDeclaredLengthPastTheLimitIsRefusedBeforeTheBodyArrives(t *testing.T) {
	const multipartType = "multipart/form-data; boundary=b"
	server := apitest.NewServer(t)

	for name, head := range map[string]string{
		"JSON":                       formatRequestHead(http.MethodPost, "/invites", "application/json", maxJSONBodyBytes+1),
		"multipart in place of JSON": formatRequestHead(http.MethodPost, "/invites", multipartType, maxJSONBodyBytes+1),
		"receipt":                    formatRequestHead(http.MethodPut, "/expenses/"+uuid.NewString()+"/receipt", multipartType, 2<<20),
		"import":                     formatRequestHead(http.MethodPost, "/member-imports?dryRun=true", multipartType, 6<<20),
	} {
		assert.Equal(t, http.StatusRequestEntityTooLarge, exchangeRaw(t, server, head), name)
	}
}

func TestChunkPastTheLimitIsRefusedBeforeItArrives(t *testing.T) {
	head := "POST " + openapi.BasePath + "/invites HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n\r\n"

	actual := exchangeRaw(t, apitest.NewServer(t), fmt.Sprintf("%s%x\r\n", head, maxJSONBodyBytes+1))

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}

func TestClientThatSendsAllOfAnOversizedBodyReceivesTheRefusal(t *testing.T) {
	// The body is larger than the sockets' buffers, so the write completes only if the server discards it.
	body := strings.Repeat(" ", 16<<20)

	actual := exchangeRaw(t, apitest.NewServer(t), formatRequestHead(http.MethodPost, "/invites", "application/json", len(body))+body)

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}

func TestUploadMayBeLargerThanAJSONBody(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	for _, operation := range openapi.Operations {
		if operation.IsUpload {
			path := strings.Replace(operation.Path, ":id", uuid.NewString(), 1) + "?dryRun=true"
			response := owner.Upload(operation.Method, path, "file", make([]byte, 2*maxJSONBodyBytes))
			assert.NotEqual(t, http.StatusRequestEntityTooLarge, response.Status, operation.ID)
		}
	}
}
