// Package control serves the dev page: the relay's messages, and controls over the stand-ins and the data.
package control

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"lopin/dev/seed"
	"lopin/dev/standin"
	"lopin/internal/clock"
)

//go:embed page.html
var pageSource string

type Controls struct {
	Seeder seed.Seeder
	Clock  *Clock
}

// NewHandler returns the routes. Each control takes JSON or a form.
func (c Controls) NewHandler() http.Handler {
	standIns := c.Seeder.StandIns
	engine := gin.New()
	engine.SetHTMLTemplate(template.Must(template.New("page").Parse(pageSource)))
	engine.Use(gin.Recovery())

	engine.GET("/", c.showPage)
	engine.GET("/messages", func(g *gin.Context) { g.JSON(http.StatusOK, standIns.Relay.Messages(g.Query("to"))) })
	engine.GET("/pushes", func(g *gin.Context) { g.JSON(http.StatusOK, standIns.Push.Messages(g.Query("token"))) })

	engine.POST("/accounts", newControlHandler(c.createAccount))
	engine.POST("/credits", newControlHandler(c.grantCredits))
	engine.POST("/subscriptions", newControlHandler(c.subscribe))
	engine.POST("/requests", newControlHandler(c.createRequest))
	engine.POST("/clock", newControlHandler(c.setClock))
	engine.POST("/zones", newControlHandler(c.setZone))
	engine.POST("/sales", newControlHandler(c.publishSale))
	engine.POST("/failures", newControlHandler(c.setFailure))
	engine.POST("/smtp", newControlHandler(c.setSMTPRefusal))
	engine.POST("/reset", newControlHandler(c.reset))
	engine.POST("/daily-job", newControlHandler(c.runDailyJob))
	engine.POST("/store/purchases", newControlHandler(c.buyProduct))
	engine.POST("/ads/completions", newControlHandler(c.completeVideo))
	return engine
}

func (c Controls) showPage(g *gin.Context) {
	messages := c.Seeder.StandIns.Relay.Messages("")
	slices.Reverse(messages)
	g.HTML(http.StatusOK, "page", gin.H{
		"Messages":  messages,
		"Email":     seed.FilledAccountEmail,
		"Now":       c.Clock.Now().In(clock.Paris).Format(time.RFC3339),
		"Providers": c.Seeder.StandIns.ListProviders(),
		"Failures":  standin.Failures,
	})
}

// newControlHandler binds the input of a control, and responds with its result or its error.
func newControlHandler[Input any](control func(context.Context, Input) (gin.H, error)) gin.HandlerFunc {
	return func(g *gin.Context) {
		var input Input
		if err := g.ShouldBind(&input); err != nil {
			g.String(http.StatusBadRequest, "%v", err)
			return
		}
		result, err := control(g.Request.Context(), input)
		switch {
		case err != nil:
			g.String(http.StatusBadRequest, "%v", err)
		case g.ContentType() == gin.MIMEPOSTForm:
			g.Redirect(http.StatusSeeOther, "/")
		case result == nil:
			g.Status(http.StatusNoContent)
		default:
			g.JSON(http.StatusOK, result)
		}
	}
}
