package database

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// shutdownCodePrefix starts the SQLSTATE codes of a server that stops, crashes or ends the session.
const shutdownCodePrefix = "57P"

// IsConnectionError reports whether err comes from a connection that could not be opened or was lost.
func IsConnectionError(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, shutdownCodePrefix)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed)
}

// WrapConnectError tells the operator how to correct a failed first connection.
func WrapConnectError(err error) error {
	return fmt.Errorf("cannot connect to PostgreSQL: start it or correct DATABASE_URL: %w", err)
}
