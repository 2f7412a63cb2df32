package notification

import (
	"cmp"
	"maps"

	"crewline/internal/i18n"
	"crewline/internal/model"
)

// namedNotification is a stored notification with the names that its text shows.
type namedNotification struct {
	model.Notification
	ActorName  string
	MemberName string
	IsMuted    bool
}

func (n namedNotification) renderText(language model.Language) (title, body string) {
	unknownName := i18n.Translate(language, "notification.unknownMember", nil)
	params := i18n.Params{"actorName": cmp.Or(n.ActorName, unknownName), "memberName": cmp.Or(n.MemberName, unknownName)}
	maps.Copy(params, n.Params)
	return i18n.Translate(language, formatTitleKey(n.Type), params), i18n.Translate(language, formatBodyKey(n.Type), params)
}

func formatTitleKey(messageType string) string { return "notification." + messageType + ".title" }

func formatBodyKey(messageType string) string { return "notification." + messageType + ".body" }
