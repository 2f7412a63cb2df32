package conformance_test

import (
	"archive/zip"
	"bytes"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
)

// restrictedValue is text of the fixture that only readers may receive, unless publicOperation returns it.
type restrictedValue struct {
	texts           []string
	readers         []caller
	publicOperation string
}

var restrictedValues = []restrictedValue{
	{texts: []string{"$member", "$memberEmail", "Field crew", "$leaveType", "$calendar", "$holiday"}, readers: organization},
	{texts: []string{"$project", "Apollo", "$task", "Survey the site", "The gate is locked"}, readers: projectReaders},
	{texts: []string{"987654.32", "73.21"}, readers: projectEditors},
	{texts: []string{"$timeEntry", "$lockedEntry", "$timer", "Measured the roof", `"minutes":137`, "2.28,137"}, readers: workReaders},
	{texts: []string{"$expense", "$draftExpense", "$approvedExpense", "431.17", "Night train", "$receipt"}, readers: workReaders},
	{texts: []string{"2024-05-17", "$schedule", "$ownStep", "Sign the contract", "Site induction"}, readers: recordReaders},
	{texts: []string{"$leave", "$approvedLeave", "$leaveApproval", "Custody hearing", `"endDate":"2027-04-09"`}, readers: recordReaders},
	{texts: []string{"Disability allowance", `"entitled":27.25`}, readers: recordReaders},
	{texts: []string{"Rehabilitation"}, readers: recordReaders, publicOperation: "listLeaveTypes"},
	{texts: []string{"$template", "$rule", "$inviteCode"}, readers: hrRoles},
	{texts: []string{"$ownerInviteCode", "Text of reviewOfHR"}, readers: []caller{owner}},
	{texts: []string{"$notification", "Text of draftSelfReview"}, readers: []caller{member}},
	{texts: []string{"Text of draftManagerReview"}, readers: []caller{manager}},
	{texts: []string{"Text of submittedSelfReview"}, readers: recordReaders},
	{texts: []string{"Text of submittedManagerReview"}, readers: []caller{manager, hr, owner}},
}

// findRestrictedTexts returns the texts in content that who may not read.
func (f *fixture) findRestrictedTexts(who caller, operationID, content string) []string {
	var found []string
	for _, value := range restrictedValues {
		if slices.Contains(value.readers, who) || value.publicOperation == operationID {
			continue
		}
		for _, text := range value.texts {
			if strings.Contains(content, f.expandPlaceholders(text)) {
				found = append(found, text)
			}
		}
	}
	return found
}

// findLeaks ignores what the caller sent in request.
func (f *fixture) findLeaks(who caller, request request, response *apitest.Response) []string {
	sent := request.path + request.query.Encode() + request.body
	found := f.findRestrictedTexts(who, request.operation.OperationID, f.readContent(response))
	return slices.DeleteFunc(found, func(text string) bool { return strings.Contains(sent, f.expandPlaceholders(text)) })
}

// readContent returns the body of response, or the concatenated files of a zip archive.
func (f *fixture) readContent(response *apitest.Response) string {
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(f.t, err)
	var content strings.Builder
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(f.t, err)
		_, err = io.Copy(&content, reader)
		require.NoError(f.t, err)
	}
	return content.String()
}

func TestFiltersRevealNothingRestricted(t *testing.T) {
	f := newFixture(t)
	for _, r := range f.listFirstRows() {
		for _, reference := range f.listFilterReferences(f.buildRequest(r)) {
			request := reference.setID(f.values[reference.recordName])
			for _, who := range allMembers {
				assert.Empty(t, f.findLeaks(who, request, f.sendRequest(who, request)), "%s by %s as %s", r.route, reference.description, who)
			}
		}
	}
}

// A text that no response holds would make the leak checks pass whatever the server does.
func TestEveryRestrictedTextReachesAReader(t *testing.T) {
	f := newFixture(t)
	var content strings.Builder
	for _, r := range allRows {
		if request := f.buildRequest(r); !request.isWrite() && !request.isWebSocket() {
			for _, who := range recordReaders {
				content.WriteString(f.readContent(f.sendRequest(who, request)))
			}
		}
	}
	var expected []string
	for _, value := range restrictedValues {
		expected = append(expected, value.texts...)
	}
	assert.ElementsMatch(t, expected, f.findRestrictedTexts(anonymous, "all", content.String()))
}

func TestEventsAndNotificationsReachOnlyReaders(t *testing.T) {
	f := newPeopleFixture(t, apitest.NewServer(t))
	streams := map[caller]*apitest.EventStream{}
	for _, who := range allMembers {
		streams[who] = f.clients[who].OpenEvents()
	}
	f.addRecords()
	f.org.RunJobs()
	f.snapshot = takeSnapshot(t, f.org.Server)

	for _, r := range featureRows {
		request := f.buildRequest(r)
		if !request.isWrite() || r.chooseCaller() == unaffiliated {
			continue
		}
		f.sendRequest(r.chooseCaller(), request).RequireSuccess()
		var notifications []model.Notification
		require.NoError(t, f.org.DB.Find(&notifications).Error)
		for who := range streams {
			received := slices.DeleteFunc(slices.Clone(notifications), func(n model.Notification) bool { return n.MemberID != f.clients[who].MemberID })
			assert.Empty(t, f.findRestrictedTexts(who, "notifications", encodeJSON(received)), "notifications of %s after %s", who, r.route)
		}
		// The hub reads an event's audience from the database, so the restore waits for the delivery.
		assert.Empty(t, f.findRestrictedTexts(colleague, "events", encodeJSON(streams[colleague].Drain())), "events after %s", r.route)
		f.snapshot.restore()
	}
	for who, stream := range streams {
		assert.Empty(t, f.findRestrictedTexts(who, "events", encodeJSON(stream.Drain())), "events of %s", who)
	}
}

func TestEmailsAndNotificationsHoldNoLeaveTypeOrReason(t *testing.T) {
	f := newFixture(t)
	f.mustSend(manager, "POST /approvals/$leaveApproval/approve", `{}`)
	f.mustSend(hr, "POST /leave-requests/$approvedLeave/cancel", `{}`)

	for _, who := range recordReaders {
		content := encodeJSON(f.org.ListEmails(f.clients[who].Email)) + string(f.mustSend(who, "GET /notifications", ``).Body)
		assert.NotRegexp(t, "Annual|Rehabilitation|Custody hearing|Disability allowance", content, who)
	}
}
