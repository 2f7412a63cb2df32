package httpapi

import (
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// getClientAddress reads X-Forwarded-For from the right, for as long as each hop is a trusted proxy.
// Fiber's own setting takes the leftmost entry, which the client can forge.
func (s *Server) getClientAddress(c *fiber.Ctx) netip.Addr {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	var hops []string
	for _, header := range c.Request().Header.PeekAll(fiber.HeaderXForwardedFor) {
		hops = append(hops, strings.Split(string(header), ",")...)
	}
	for _, hop := range slices.Backward(hops) {
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if err != nil || !s.isTrustedProxy(address) {
			break
		}
		address = forwarded.Unmap()
	}
	return address
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
