package httpapi

import (
	"context"

	"crewline/internal/account"
	"crewline/internal/openapi"
)

func (s *Server) CreateOrganization(ctx context.Context, request openapi.CreateOrganizationRequestObject) (openapi.CreateOrganizationResponseObject, error) {
	organization, err := s.accounts.CreateOrganization(ctx, getActor(ctx), toOrganizationInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateOrganization201JSONResponse(toOrganizationResponse(organization)), nil
}

func (s *Server) UpdateOrganization(ctx context.Context, request openapi.UpdateOrganizationRequestObject) (openapi.UpdateOrganizationResponseObject, error) {
	organization, err := s.accounts.UpdateOrganization(ctx, getActor(ctx), toOrganizationInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOrganization200JSONResponse(toOrganizationResponse(organization)), nil
}

func (s *Server) DeleteOrganization(ctx context.Context, request openapi.DeleteOrganizationRequestObject) (openapi.DeleteOrganizationResponseObject, error) {
	return openapi.DeleteOrganization204Response{}, s.accounts.DeleteOrganization(ctx, getActor(ctx), request.Body.Password)
}

func (s *Server) ListTimeZones(ctx context.Context, _ openapi.ListTimeZonesRequestObject) (openapi.ListTimeZonesResponseObject, error) {
	timeZones, err := account.ListTimeZones(getActor(ctx).Now)
	if err != nil {
		return nil, err
	}
	return openapi.ListTimeZones200JSONResponse{Items: mapSlice(timeZones, func(timeZone account.TimeZone) openapi.TimeZone {
		return openapi.TimeZone{Name: timeZone.Name, OffsetMinutes: timeZone.OffsetMinutes}
	})}, nil
}

func (s *Server) ListCurrencies(context.Context, openapi.ListCurrenciesRequestObject) (openapi.ListCurrenciesResponseObject, error) {
	return openapi.ListCurrencies200JSONResponse{Items: mapSlice(account.ListCurrencies(), func(currency account.Currency) openapi.Currency {
		return openapi.Currency{Code: currency.Code, Digits: currency.DigitCount}
	})}, nil
}

func toOrganizationInput(body *openapi.OrganizationInput) account.OrganizationInput {
	return account.OrganizationInput{Name: body.Name, TimeZone: body.TimeZone, Currency: valueOrZero(body.Currency)}
}

func toOrganizationResponse(organization account.Organization) openapi.Organization {
	return openapi.Organization{
		ID:        organization.ID,
		Name:      organization.Name,
		TimeZone:  organization.TimeZone,
		Currency:  organization.Currency,
		CreatedAt: organization.CreatedAt,
		UtcOffsets: mapSlice(organization.UTCOffsets, func(period account.UTCOffsetPeriod) openapi.UtcOffsetPeriod {
			return openapi.UtcOffsetPeriod{From: period.From, OffsetMinutes: period.OffsetMinutes}
		}),
	}
}
