package httpapi

import (
	"context"

	"crewline/internal/account"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	token, err := s.accounts.SignUp(ctx, getActor(ctx), account.SignUpInput{
		Email:       request.Body.Email,
		Password:    request.Body.Password,
		DisplayName: request.Body.DisplayName,
		Language:    model.Language(valueOr(request.Body.Language, openapi.LanguageEn)),
	})
	if err != nil {
		return nil, err
	}
	return openapi.SignUp201JSONResponse{Token: token}, nil
}

func (s *Server) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	token, err := s.accounts.SignIn(ctx, getActor(ctx), request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return openapi.SignIn200JSONResponse{Token: token}, nil
}

func (s *Server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.accounts.SignOut(ctx, getActor(ctx))
}

func (s *Server) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, s.accounts.RequestPasswordReset(ctx, getActor(ctx), request.Body.Email)
}

func (s *Server) ResetPassword(ctx context.Context, request openapi.ResetPasswordRequestObject) (openapi.ResetPasswordResponseObject, error) {
	token, err := s.accounts.ResetPassword(ctx, getActor(ctx), account.PasswordResetInput{
		Email:    request.Body.Email,
		Code:     request.Body.Code,
		Password: request.Body.Password,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ResetPassword200JSONResponse{Token: token}, nil
}

func (s *Server) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	return openapi.ChangePassword204Response{}, s.accounts.ChangePassword(ctx, getActor(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

func (s *Server) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	profile, err := s.accounts.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetMe200JSONResponse(toMeResponse(profile)), nil
}

func (s *Server) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	profile, err := s.accounts.UpdateProfile(ctx, getActor(ctx), request.Body.DisplayName, model.Language(request.Body.Language))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProfile200JSONResponse(toMeResponse(profile)), nil
}

func (s *Server) DeleteAccount(ctx context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.accounts.DeleteAccount(ctx, getActor(ctx), request.Body.Password)
}

func toMeResponse(profile account.Profile) openapi.Me {
	return openapi.Me{
		User: openapi.User{
			ID:          profile.User.ID,
			Email:       profile.User.Email,
			DisplayName: profile.User.DisplayName,
			Language:    openapi.Language(profile.User.Language),
		},
		Member:           mapPointer(profile.Member, toMemberResponse),
		Organization:     mapPointer(profile.Organization, toOrganizationResponse),
		HasDirectReports: profile.HasDirectReports,
	}
}
