package backoffice

import (
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/locale"
)

func getFeedbackPath(isResolved bool) string {
	if isResolved {
		return getSectionPath("feedback") + "?status=resolved"
	}
	return getSectionPath("feedback")
}

func (s *server) showFeedback(c *requestContext) error {
	isResolved := c.getQuery("status") == "resolved"
	messages, err := s.Feedback.ListFeedback(c.ctx, isResolved, c.getQuery("cursor"))
	if err != nil {
		return err
	}
	return c.render(page{Section: "feedback", Content: newListView(c, "cursor", messages), Tabs: []tab{
		{LabelKey: "feedback.openTab", URL: getFeedbackPath(false), IsCurrent: !isResolved},
		{LabelKey: "feedback.resolvedTab", URL: getFeedbackPath(true), IsCurrent: isResolved},
	}})
}

// newFeedbackHandler returns a handler that resolves or reopens a message. action names its messages.
func (s *server) newFeedbackHandler(action string, isResolved bool) handlerFunc {
	return func(c *requestContext) error {
		id, err := c.getPathID("id")
		if err != nil {
			return err
		}
		message, err := s.Feedback.SetResolved(c.ctx, id, isResolved)
		if err != nil {
			return err
		}
		name := locale.FormatDateTime(message.CreatedAt)
		s.recordChange(c, admin.AuditEntry{Action: action, SubjectType: "feedback", SubjectName: name})
		return c.redirect(getFeedbackPath(!isResolved), "success."+action)
	}
}
