package systemtest_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards loopback connections to the test's PostgreSQL server, and can fail as a network does.
type databaseProxy struct {
	// setting is the DATABASE_URL that leads a process through the proxy.
	setting string

	mutex sync.Mutex
	// forwardingContext is cancelled by stopForwarding, which closes every forwarded connection.
	forwardingContext context.Context
	cancelForwarding  context.CancelFunc
}

func (f *fixture) startDatabaseProxy() *databaseProxy {
	target, err := pgconn.ParseConfig(f.Config.DatabaseURL)
	require.NoError(f.t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(f.t, err)

	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	proxy := &databaseProxy{setting: "DATABASE_URL=" + proxyURL.String()}
	proxy.startForwarding()
	f.t.Cleanup(func() {
		proxy.stopForwarding()
		require.NoError(f.t, listener.Close())
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, network, address)
		}
	}()
	return proxy
}

func (p *databaseProxy) startForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.forwardingContext, p.cancelForwarding = context.WithCancel(context.Background())
}

func (p *databaseProxy) stopForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelForwarding()
}

func (p *databaseProxy) forward(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.forwardingContext)
	p.mutex.Unlock()
	defer cancel()
	server, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer server.Close()

	copyUntilClosed := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyUntilClosed(server, client)
	go copyUntilClosed(client, server)
	<-ctx.Done()
}
