package httpapi

import (
	"context"

	"crewline/internal/audit"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListAuditEntries(ctx context.Context, request openapi.ListAuditEntriesRequestObject) (openapi.ListAuditEntriesResponseObject, error) {
	params := request.Params
	filter := audit.Filter{
		Kind:     convertEnum[model.AuditKind](params.Kind),
		ActorID:  params.ActorID,
		MemberID: params.MemberID,
		From:     params.From,
		To:       params.To,
	}
	page, err := s.audit.ListEntries(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListAuditEntries200JSONResponse{Items: mapSlice(page.Items, toAuditEntryResponse), NextCursor: page.NextCursor}, nil
}

func toAuditEntryResponse(entry audit.NamedEntry) openapi.AuditEntry {
	return openapi.AuditEntry{
		ID:          entry.ID,
		Kind:        openapi.AuditKind(entry.Kind),
		Action:      entry.Action,
		ActorID:     entry.ActorID,
		ActorName:   entry.ActorName,
		MemberID:    entry.MemberID,
		MemberName:  entry.MemberName,
		SubjectType: openapi.SubjectType(entry.SubjectType),
		SubjectID:   entry.SubjectID,
		Params:      entry.Params,
		CreatedAt:   entry.CreatedAt,
	}
}
