package httpapi

import (
	"context"

	"crewline/internal/model"
	"crewline/internal/notification"
	"crewline/internal/openapi"
)

func (s *Server) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	page, err := s.notifications.ListNotifications(ctx, getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{Items: mapSlice(page.Items, toNotificationResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetNotification(ctx context.Context, request openapi.GetNotificationRequestObject) (openapi.GetNotificationResponseObject, error) {
	found, err := s.notifications.GetNotification(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetNotification200JSONResponse(toNotificationResponse(found)), nil
}

func (s *Server) GetUnreadCount(ctx context.Context, _ openapi.GetUnreadCountRequestObject) (openapi.GetUnreadCountResponseObject, error) {
	count, err := s.notifications.GetUnreadCount(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetUnreadCount200JSONResponse{Count: count}, nil
}

func (s *Server) MarkNotificationRead(ctx context.Context, request openapi.MarkNotificationReadRequestObject) (openapi.MarkNotificationReadResponseObject, error) {
	updated, err := s.notifications.MarkRead(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.MarkNotificationRead200JSONResponse(toNotificationResponse(updated)), nil
}

func (s *Server) MarkAllNotificationsRead(ctx context.Context, _ openapi.MarkAllNotificationsReadRequestObject) (openapi.MarkAllNotificationsReadResponseObject, error) {
	return openapi.MarkAllNotificationsRead204Response{}, s.notifications.MarkAllRead(ctx, getActor(ctx))
}

func (s *Server) GetNotificationSettings(ctx context.Context, _ openapi.GetNotificationSettingsRequestObject) (openapi.GetNotificationSettingsResponseObject, error) {
	categories, err := s.notifications.ListMutedCategories(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetNotificationSettings200JSONResponse{MutedCategories: convertEnums[openapi.NotificationCategory](categories)}, nil
}

func (s *Server) UpdateNotificationSettings(ctx context.Context, request openapi.UpdateNotificationSettingsRequestObject) (openapi.UpdateNotificationSettingsResponseObject, error) {
	categories, err := s.notifications.SetMutedCategories(ctx, getActor(ctx), convertEnums[model.NotificationCategory](request.Body.MutedCategories))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateNotificationSettings200JSONResponse{MutedCategories: convertEnums[openapi.NotificationCategory](categories)}, nil
}

func (s *Server) RegisterDeviceToken(ctx context.Context, request openapi.RegisterDeviceTokenRequestObject) (openapi.RegisterDeviceTokenResponseObject, error) {
	return openapi.RegisterDeviceToken204Response{}, s.notifications.RegisterDeviceToken(ctx, getActor(ctx), request.Body.Token, model.Platform(request.Body.Platform))
}

func (s *Server) UnregisterDeviceToken(ctx context.Context, _ openapi.UnregisterDeviceTokenRequestObject) (openapi.UnregisterDeviceTokenResponseObject, error) {
	return openapi.UnregisterDeviceToken204Response{}, s.notifications.UnregisterDeviceToken(ctx, getActor(ctx))
}

func toNotificationResponse(item notification.Notification) openapi.Notification {
	return openapi.Notification{
		ID:          item.ID,
		MemberID:    item.MemberID,
		Type:        item.Type,
		Category:    openapi.NotificationCategory(item.Category),
		Title:       item.Title,
		Body:        item.Body,
		SubjectType: openapi.SubjectType(item.SubjectType),
		SubjectID:   item.SubjectID,
		Read:        item.Read,
		Alert:       !item.IsMuted,
		CreatedAt:   item.CreatedAt,
	}
}
