package app

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/gin-gonic/gin"
)

// Main runs an entry point with a context that SIGINT and SIGTERM cancel, and reports its failure on one line.
func Main(run func(context.Context) error) {
	gin.SetMode(gin.ReleaseMode)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "lopin:", strings.NewReplacer("\n\t", " ", "\n", "; ").Replace(err.Error()))
		os.Exit(1)
	}
}
