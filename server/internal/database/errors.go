package database

import "fmt"

// WrapConnectError tells the operator how to correct a failed first connection.
func WrapConnectError(err error) error {
	return fmt.Errorf("cannot connect to PostgreSQL: start it or correct DATABASE_URL: %w", err)
}
