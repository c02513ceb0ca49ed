// Package fakepush stands in for Expo's push service. It delivers nothing and keeps what it receives.
package fakepush

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"slices"
	"strconv"
	"sync"

	"lopin/internal/provider/expopush"
)

type Message struct {
	// ID is the ID of the message's ticket.
	ID    string            `json:"id"`
	Title string            `json:"title"`
	Body  string            `json:"body"`
	Data  map[string]string `json:"data"`
}

// Server is an http.Handler for the routes below Expo's base URL.
type Server struct {
	http.Handler

	mutex           sync.Mutex
	messagesByToken map[string][]Message
	tokenByTicketID map[string]string
	isUnregistered  map[string]bool
}

func New() *Server {
	mux := http.NewServeMux()
	server := &Server{
		Handler:         mux,
		messagesByToken: map[string][]Message{},
		tokenByTicketID: map[string]string{},
		isUnregistered:  map[string]bool{},
	}
	mux.HandleFunc("POST /push/send", server.handleSend)
	mux.HandleFunc("POST /push/getReceipts", server.handleReceipts)
	return server
}

// Messages returns what token received, oldest first. It is never nil.
func (s *Server) Messages(token string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messagesByToken[token]...)
}

// Unregister answers DeviceNotRegistered for token in tickets and receipts, as after an uninstall.
func (s *Server) Unregister(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isUnregistered[token] = true
}

func (s *Server) handleSend(writer http.ResponseWriter, request *http.Request) {
	var messages []expopush.Message
	err := json.NewDecoder(request.Body).Decode(&messages)
	if err != nil || slices.ContainsFunc(messages, func(message expopush.Message) bool { return message.To == "" }) {
		writeError(writer, "VALIDATION_ERROR")
		return
	}
	if len(messages) > expopush.MaxMessageCount {
		writeError(writer, "PUSH_TOO_MANY_NOTIFICATIONS")
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	tickets := make([]map[string]any, len(messages))
	for index, message := range messages {
		tickets[index] = s.buildResult(message.To)
		if s.isUnregistered[message.To] {
			continue
		}
		id := "ticket-" + strconv.Itoa(len(s.tokenByTicketID)+1)
		tickets[index]["id"] = id
		s.tokenByTicketID[id] = message.To
		s.messagesByToken[message.To] = append(s.messagesByToken[message.To], Message{ID: id, Title: message.Title, Body: message.Body, Data: message.Data})
	}
	writeJSON(writer, http.StatusOK, map[string]any{"data": tickets})
}

func (s *Server) handleReceipts(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		IDs []string `json:"ids"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		writeError(writer, "VALIDATION_ERROR")
		return
	}
	if len(body.IDs) > expopush.MaxReceiptCount {
		writeError(writer, "PUSH_TOO_MANY_RECEIPTS")
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	receipts := map[string]any{}
	for _, id := range body.IDs {
		if token, isKnown := s.tokenByTicketID[id]; isKnown {
			receipts[id] = s.buildResult(token)
		}
	}
	writeJSON(writer, http.StatusOK, map[string]any{"data": receipts})
}

func (s *Server) buildResult(token string) map[string]any {
	if !s.isUnregistered[token] {
		return map[string]any{"status": "ok"}
	}
	return map[string]any{
		"status":  "error",
		"message": strconv.Quote(token) + " is not a registered push notification recipient",
		"details": map[string]string{"error": "DeviceNotRegistered"},
	}
}

func writeError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]any{"errors": []map[string]string{{"code": code, "message": code}}})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("write push response", "error", err)
	}
}
