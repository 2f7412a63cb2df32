package httpapi

import (
	"context"

	"crewline/internal/openapi"
	"crewline/internal/review"
)

func (s *Server) ListReviewCycles(ctx context.Context, request openapi.ListReviewCyclesRequestObject) (openapi.ListReviewCyclesResponseObject, error) {
	page, err := s.reviews.ListCycles(ctx, getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListReviewCycles200JSONResponse{Items: mapSlice(page.Items, toReviewCycleResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateReviewCycle(ctx context.Context, request openapi.CreateReviewCycleRequestObject) (openapi.CreateReviewCycleResponseObject, error) {
	created, err := s.reviews.CreateCycle(ctx, getActor(ctx), request.Body.ID, toCycleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	response := toReviewCycleResponse(created.Record)
	if created.IsReplay {
		return openapi.CreateReviewCycle200JSONResponse(response), nil
	}
	return openapi.CreateReviewCycle201JSONResponse(response), nil
}

func (s *Server) GetReviewCycle(ctx context.Context, request openapi.GetReviewCycleRequestObject) (openapi.GetReviewCycleResponseObject, error) {
	cycle, err := s.reviews.GetCycle(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetReviewCycle200JSONResponse(toReviewCycleResponse(cycle)), nil
}

func (s *Server) UpdateReviewCycle(ctx context.Context, request openapi.UpdateReviewCycleRequestObject) (openapi.UpdateReviewCycleResponseObject, error) {
	cycle, err := s.reviews.UpdateCycle(ctx, getActor(ctx), request.ID, toCycleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateReviewCycle200JSONResponse(toReviewCycleResponse(cycle)), nil
}

func (s *Server) DeleteReviewCycle(ctx context.Context, request openapi.DeleteReviewCycleRequestObject) (openapi.DeleteReviewCycleResponseObject, error) {
	return openapi.DeleteReviewCycle204Response{}, s.reviews.DeleteCycle(ctx, getActor(ctx), request.ID)
}

func (s *Server) OpenReviewCycle(ctx context.Context, request openapi.OpenReviewCycleRequestObject) (openapi.OpenReviewCycleResponseObject, error) {
	cycle, err := s.reviews.OpenCycle(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.OpenReviewCycle200JSONResponse(toReviewCycleResponse(cycle)), nil
}

func (s *Server) ShareReviewCycle(ctx context.Context, request openapi.ShareReviewCycleRequestObject) (openapi.ShareReviewCycleResponseObject, error) {
	cycle, err := s.reviews.ShareCycle(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ShareReviewCycle200JSONResponse(toReviewCycleResponse(cycle)), nil
}

func (s *Server) CloseReviewCycle(ctx context.Context, request openapi.CloseReviewCycleRequestObject) (openapi.CloseReviewCycleResponseObject, error) {
	cycle, err := s.reviews.CloseCycle(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CloseReviewCycle200JSONResponse(toReviewCycleResponse(cycle)), nil
}

func (s *Server) RemindReviewers(ctx context.Context, request openapi.RemindReviewersRequestObject) (openapi.RemindReviewersResponseObject, error) {
	count, err := s.reviews.RemindReviewers(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RemindReviewers200JSONResponse{RemindedCount: count}, nil
}

func (s *Server) ListReviewParticipants(ctx context.Context, request openapi.ListReviewParticipantsRequestObject) (openapi.ListReviewParticipantsResponseObject, error) {
	filter := review.ParticipantFilter{Search: valueOrZero(request.Params.Search), IsIncomplete: valueOrZero(request.Params.Incomplete)}
	page, err := s.reviews.ListParticipants(ctx, getActor(ctx), request.ID, filter, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListReviewParticipants200JSONResponse{Items: mapSlice(page.Items, toParticipantResponse), NextCursor: page.NextCursor}, nil
}

func toCycleInput(body openapi.ReviewCycleInput) review.CycleInput {
	return review.CycleInput{
		Name:        body.Name,
		Criteria:    body.Criteria,
		PeriodStart: body.PeriodStart,
		PeriodEnd:   body.PeriodEnd,
		UpdatedAt:   body.UpdatedAt,
	}
}

func toReviewCycleResponse(cycle review.Cycle) openapi.ReviewCycle {
	return openapi.ReviewCycle{
		ID:                    cycle.ID,
		OrgID:                 cycle.OrgID,
		Name:                  cycle.Name,
		Criteria:              cycle.Criteria,
		PeriodStart:           cycle.PeriodStart,
		PeriodEnd:             cycle.PeriodEnd,
		Status:                openapi.CycleStatus(cycle.Status),
		SharedAt:              cycle.SharedAt,
		ParticipantCount:      cycle.ParticipantCount,
		SelfSubmittedCount:    cycle.SelfSubmittedCount,
		ManagerReviewCount:    cycle.ManagerReviewCount,
		ManagerSubmittedCount: cycle.ManagerSubmittedCount,
		UpdatedAt:             cycle.UpdatedAt,
	}
}

func toParticipantResponse(participant review.Participant) openapi.ReviewParticipant {
	return openapi.ReviewParticipant{
		Member:          openapi.MemberRef{ID: participant.MemberID, DisplayName: participant.DisplayName, Team: participant.Team},
		IsDeactivated:   participant.IsDeactivated,
		SelfReviewID:    participant.SelfReviewID,
		SelfStatus:      openapi.ReviewStatus(participant.SelfStatus),
		ManagerReviewID: participant.ManagerReviewID,
		ManagerStatus:   convertEnum[openapi.ReviewStatus](participant.ManagerStatus),
		ReviewerID:      participant.ReviewerID,
		ReviewerName:    participant.ReviewerName,
	}
}
