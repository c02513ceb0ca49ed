// Package fakepush stands in for Expo's push service. It delivers nothing and keeps what it receives.
package fakepush

import (
	"net/http"
	"slices"
	"strconv"
	"sync"

	"github.com/gin-gonic/gin"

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
	router := gin.New()
	server := &Server{
		Handler:         router,
		messagesByToken: map[string][]Message{},
		tokenByTicketID: map[string]string{},
		isUnregistered:  map[string]bool{},
	}
	router.POST("/push/send", server.handleSend)
	router.POST("/push/getReceipts", server.handleReceipts)
	return server
}

// Messages returns what token received, oldest first. It is never nil.
func (s *Server) Messages(token string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messagesByToken[token]...)
}

// Unregister makes the fake return DeviceNotRegistered for token in tickets and receipts, as after an uninstall.
func (s *Server) Unregister(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isUnregistered[token] = true
}

func (s *Server) handleSend(c *gin.Context) {
	var messages []expopush.Message
	err := c.ShouldBindJSON(&messages)
	if err != nil || slices.ContainsFunc(messages, func(message expopush.Message) bool { return message.To == "" }) {
		writeError(c, "VALIDATION_ERROR")
		return
	}
	if len(messages) > expopush.MaxMessageCount {
		writeError(c, "PUSH_TOO_MANY_NOTIFICATIONS")
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	tickets := make([]gin.H, len(messages))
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
	c.JSON(http.StatusOK, gin.H{"data": tickets})
}

func (s *Server) handleReceipts(c *gin.Context) {
	var body struct {
		IDs []string `json:"ids"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		writeError(c, "VALIDATION_ERROR")
		return
	}
	if len(body.IDs) > expopush.MaxReceiptCount {
		writeError(c, "PUSH_TOO_MANY_RECEIPTS")
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	receipts := gin.H{}
	for _, id := range body.IDs {
		if token, isKnown := s.tokenByTicketID[id]; isKnown {
			receipts[id] = s.buildResult(token)
		}
	}
	c.JSON(http.StatusOK, gin.H{"data": receipts})
}

func (s *Server) buildResult(token string) gin.H {
	if !s.isUnregistered[token] {
		return gin.H{"status": "ok"}
	}
	return gin.H{
		"status":  "error",
		"message": strconv.Quote(token) + " is not a registered push notification recipient",
		"details": map[string]string{"error": "DeviceNotRegistered"},
	}
}

func writeError(c *gin.Context, code string) {
	c.JSON(http.StatusBadRequest, gin.H{"errors": []map[string]string{{"code": code, "message": code}}})
}
