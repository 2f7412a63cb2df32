package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"crewline/internal/dataexport"
	"crewline/internal/openapi"
)

func (s *Server) ExportOrganization(ctx context.Context, _ openapi.ExportOrganizationRequestObject) (openapi.ExportOrganizationResponseObject, error) {
	archive, err := s.dataExports.Export(ctx, getActor(ctx))
	return archiveResponse{archive}, err
}

// archiveResponse streams the archive, which the generated response would copy into memory.
type archiveResponse struct{ archive *dataexport.Archive }

// VisitExportOrganizationResponse hands the archive to fasthttp, which closes it after sending or on a broken connection.
func (r archiveResponse) VisitExportOrganizationResponse(c *fiber.Ctx) error {
	c.Attachment(r.archive.FileName)
	return c.SendStream(r.archive, int(r.archive.Size))
}
