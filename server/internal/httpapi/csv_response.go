package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"crewline/internal/csvfile"
)

// csvResponse answers every operation that returns CSV. Unlike the generated responses, it declares the charset.
type csvResponse csvfile.File

func (r csvResponse) send(c *fiber.Ctx) error {
	c.Attachment(r.Name)
	c.Type("csv", "utf-8")
	return c.Send(r.Content)
}

func (r csvResponse) VisitExportHoursReportResponse(c *fiber.Ctx) error     { return r.send(c) }
func (r csvResponse) VisitExportLeaveReportResponse(c *fiber.Ctx) error     { return r.send(c) }
func (r csvResponse) VisitExportExpenseReportResponse(c *fiber.Ctx) error   { return r.send(c) }
func (r csvResponse) VisitExportHeadcountReportResponse(c *fiber.Ctx) error { return r.send(c) }
func (r csvResponse) VisitGetImportTemplateResponse(c *fiber.Ctx) error     { return r.send(c) }
