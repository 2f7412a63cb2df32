package apitest

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/model"
	"crewline/internal/openapi"
)

// Client sends requests as one person. Paths omit the base path.
type Client struct {
	MemberID uuid.UUID
	Name     string
	Email    string
	Token    string

	server           *Server
	header           http.Header
	allowsDisconnect bool
}

// Anonymous returns a client with no token.
func (s *Server) Anonymous() *Client { return &Client{server: s, header: http.Header{}} }

// WithHeader returns a copy of the client that sends one more header.
func (c Client) WithHeader(name, value string) *Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return &c
}

// WithToken returns a copy of the client that uses another auth session.
func (c Client) WithToken(token string) *Client {
	c.Token = token
	return &c
}

// WithServer returns a copy of the client that calls a replica.
func (c Client) WithServer(replica *Server) *Client {
	c.server = replica
	return &c
}

// AllowingDisconnect returns a copy of the client for which a lost connection is a response with StatusDisconnected.
func (c Client) AllowingDisconnect() *Client {
	c.allowsDisconnect = true
	return &c
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, "", nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, "", nil)
}

// Post sends body as JSON. A nil body is sent as {}.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON. A nil body is sent as {}.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

func (c *Client) sendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		body = JSON{}
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Upload sends content as the multipart part "file".
func (c *Client) Upload(method, path, filename string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", filename)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Send(method, path, form.FormDataContentType(), body.Bytes())
}

// Send sends body as it is, and fails the test when the response breaks the contract.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+openapi.BasePath+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response := &Response{server: c.server, request: request}
	err = response.receive()
	if err != nil && c.allowsDisconnect {
		return response
	}
	require.NoError(t, err)
	if err := validateResponse(response); err != nil {
		t.Errorf("the response breaks the contract: %v\n%s", err, response)
	}
	return response
}

// ListNotifications returns the client's stored notifications of one type, or all for "", oldest first.
func (c *Client) ListNotifications(notificationType string) []model.Notification {
	c.server.t.Helper()
	var notifications []model.Notification
	err := c.server.DB.Where("member_id = ? AND ? IN (type, '')", c.MemberID, notificationType).
		Order("created_at, id").Find(&notifications).Error
	require.NoError(c.server.t, err)
	return notifications
}

// Get requires a successful GET request and decodes its body.
func Get[Body any](client *Client, path string) Body {
	client.server.t.Helper()
	return Decode[Body](client.Get(path).RequireSuccess())
}

// Post requires a successful POST request and decodes its body.
func Post[Body any](client *Client, path string, body any) Body {
	client.server.t.Helper()
	return Decode[Body](client.Post(path, body).RequireSuccess())
}

// Put requires a successful PUT request and decodes its body.
func Put[Body any](client *Client, path string, body any) Body {
	client.server.t.Helper()
	return Decode[Body](client.Put(path, body).RequireSuccess())
}
