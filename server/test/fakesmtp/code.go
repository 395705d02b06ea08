package fakesmtp

import "regexp"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// GetLatestCode returns the one-time code in recipient's newest message, or "" if there is none.
func (s *Server) GetLatestCode(recipient string) string {
	messages := s.ListMessages(recipient)
	if len(messages) == 0 {
		return ""
	}
	return codePattern.FindString(messages[0].Text)
}
