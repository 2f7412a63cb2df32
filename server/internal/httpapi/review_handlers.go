package httpapi

import (
	"context"

	"crewline/internal/openapi"
	"crewline/internal/review"
)

func (s *Server) ListReviews(ctx context.Context, request openapi.ListReviewsRequestObject) (openapi.ListReviewsResponseObject, error) {
	filter := review.Filter{
		Scope:      review.Scope(valueOrZero(request.Params.Scope)),
		CycleID:    request.Params.CycleID,
		MemberID:   request.Params.MemberID,
		ReviewerID: request.Params.ReviewerID,
	}
	page, err := s.reviews.ListReviews(ctx, getActor(ctx), filter, toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListReviews200JSONResponse{Items: mapSlice(page.Items, toReviewResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetReview(ctx context.Context, request openapi.GetReviewRequestObject) (openapi.GetReviewResponseObject, error) {
	found, err := s.reviews.GetReview(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetReview200JSONResponse(toReviewResponse(found)), nil
}

func (s *Server) UpdateReview(ctx context.Context, request openapi.UpdateReviewRequestObject) (openapi.UpdateReviewResponseObject, error) {
	draft := review.Draft{Scores: request.Body.Scores, Comments: valueOrZero(request.Body.Comments), UpdatedAt: request.Body.UpdatedAt}
	saved, err := s.reviews.SaveDraft(ctx, getActor(ctx), request.ID, draft)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateReview200JSONResponse(toReviewResponse(saved)), nil
}

func (s *Server) SubmitReview(ctx context.Context, request openapi.SubmitReviewRequestObject) (openapi.SubmitReviewResponseObject, error) {
	submitted, err := s.reviews.SubmitReview(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitReview200JSONResponse(toReviewResponse(submitted)), nil
}

func (s *Server) ReassignReview(ctx context.Context, request openapi.ReassignReviewRequestObject) (openapi.ReassignReviewResponseObject, error) {
	return openapi.ReassignReview204Response{}, s.reviews.ReassignReview(ctx, getActor(ctx), request.ID, request.Body.ReviewerID)
}

func toReviewResponse(item review.Review) openapi.Review {
	return openapi.Review{
		ID:            item.ID,
		CycleID:       item.CycleID,
		CycleName:     item.CycleName,
		CycleStatus:   openapi.CycleStatus(item.CycleStatus),
		IsCycleShared: item.IsCycleShared,
		PeriodStart:   item.PeriodStart,
		PeriodEnd:     item.PeriodEnd,
		Criteria:      item.Criteria,
		MemberID:      item.MemberID,
		MemberName:    item.MemberName,
		ReviewerID:    item.ReviewerID,
		ReviewerName:  item.ReviewerName,
		Kind:          openapi.ReviewKind(item.Kind),
		Scores:        item.Scores,
		Comments:      item.Comments,
		Status:        openapi.ReviewStatus(item.Status),
		CanEdit:       item.CanEdit,
		UpdatedAt:     item.UpdatedAt,
	}
}
