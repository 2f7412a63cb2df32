package httpapi

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v2"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

const timeZoneHeader = "X-Time-Zone"

var errNoOrganization = apperror.New(apperror.KindForbidden, "no_organization", "the operation requires a member of an organization")

type actorKey struct{}

// getActor returns the caller. For a public operation it has only Now and ClientAddress.
func getActor(ctx context.Context) auth.Actor {
	actor, _ := ctx.Value(actorKey{}).(auth.Actor)
	return actor
}

// newOperationHandler runs the checks that all operations share, then the generated parser and the handler.
func (s *Server) newOperationHandler(operation openapi.Operation, parser *openapi.ServerInterfaceWrapper) fiber.Handler {
	timeout := requestTimeout
	if operation.IsUpload || operation.IsDownload {
		timeout = fileTransferTimeout
	}
	return func(c *fiber.Ctx) error {
		c.Locals(operationIDKey{}, operation.ID)
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()

		actor, err := s.identifyCaller(ctx, c, operation)
		if err != nil {
			return err
		}
		c.SetUserContext(context.WithValue(ctx, actorKey{}, actor))
		if operation.IsRateLimited {
			if err := auth.LimitClientAddress(s.db.WithContext(ctx), actor, s.authRateLimit); err != nil {
				return err
			}
		}
		if err := checkBody(c, operation); err != nil {
			return err
		}
		return operation.Handle(parser, c)
	}
}

func (s *Server) identifyCaller(ctx context.Context, c *fiber.Ctx, operation openapi.Operation) (auth.Actor, error) {
	if operation.IsPublic {
		return auth.Actor{Now: s.now(), ClientAddress: s.getClientAddress(c)}, nil
	}
	actor, err := s.authenticator.Authenticate(ctx, getToken(c), s.now())
	if err != nil {
		return auth.Actor{}, err
	}
	if !actor.HasOrganization() && !operation.IsOrganizationOptional {
		return auth.Actor{}, errNoOrganization
	}
	actor.ClientAddress = s.getClientAddress(c)
	// A zone that the server does not know must not block the request, so it keeps the organization's.
	if location, err := civil.LoadLocation(c.Get(timeZoneHeader)); err == nil {
		actor.DeviceLocation = location
	}
	return actor, nil
}

func getToken(c *fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return getSubprotocolToken(c)
	}
	return token
}

func checkBody(c *fiber.Ctx, operation openapi.Operation) error {
	// Fiber's body limit does not cap what a compressed body expands to.
	if len(c.Request().Header.ContentEncoding()) > 0 {
		return apperror.Malformed("Content-Encoding is not supported")
	}
	if operation.JSONBodyType == nil {
		return nil
	}
	return checkJSONBody(c, operation.JSONBodyType)
}
