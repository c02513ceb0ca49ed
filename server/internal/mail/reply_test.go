package mail_test

import (
	"cmp"
	"errors"
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lopin/internal/mail"
)

// sendWithReply sends a message to a server that responds to command with reply and accepts all else.
// The command "." is the end of the message.
func sendWithReply(t *testing.T, command, reply string) error {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	replies := map[string]string{"EHLO": "250-smtp.lopin.example\r\n250 ENHANCEDSTATUSCODES", "DATA": "354 Go on", "QUIT": "221 Bye"}
	replies[command] = reply
	go serveReplies(listener, replies)

	return sendMessage(t, mail.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: mail.NoTLS,
		From: "a@lopin.example", BounceDomain: "bounces.lopin.example",
	}, newMessage())
}

func serveReplies(listener net.Listener, replies map[string]string) {
	connection, err := listener.Accept()
	if err != nil {
		return
	}
	defer func() { _ = connection.Close() }()
	client := textproto.NewConn(connection)
	for reply := "220 Ready"; client.PrintfLine("%s", reply) == nil; {
		line := "."
		if strings.HasPrefix(reply, "354") {
			_, err = client.ReadDotBytes()
		} else {
			line, err = client.ReadLine()
		}
		if err != nil {
			return
		}
		command, _, _ := strings.Cut(line, " ")
		reply = cmp.Or(replies[command], "250 Ok")
	}
}

func TestSendRejectsOnlyAPermanentRefusalOfTheRecipientOrMessage(t *testing.T) {
	for _, test := range []struct {
		command, reply string
		isRejected     bool
	}{
		{"RCPT", "550 5.1.1 User unknown", true},
		{".", "554 5.7.1 Content refused", true},
		{"RCPT", "451 4.3.0 Try again later", false},
		{".", "452 4.3.1 Disk full", false},
		{"RCPT", "554 5.7.1 Relay access denied", false},
		{"RCPT", "530 Authentication required", false},
		{"MAIL", "553 5.1.8 Sender domain not found", false},
	} {
		t.Run(test.reply, func(t *testing.T) {
			err := sendWithReply(t, test.command, test.reply)

			require.Error(t, err)
			assert.Equal(t, test.isRejected, errors.Is(err, mail.ErrRejected))
		})
	}
}

func TestSendErrorHasTheCodesAndNoAddress(t *testing.T) {
	err := sendWithReply(t, "RCPT", "550 5.1.1 <sdif@impots.example>: User unknown")

	require.ErrorContains(t, err, "550 5.1.1")
	assert.NotContains(t, err.Error(), "@")
}

func TestSendSucceedsWhenOnlyQuitFails(t *testing.T) {
	assert.NoError(t, sendWithReply(t, "QUIT", "421 Shutting down"))
}
