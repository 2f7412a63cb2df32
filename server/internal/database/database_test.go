package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestConnectionsAskPostgreSQLToProbeForALostHost(t *testing.T) {
	server := apitest.NewServer(t)

	var actual []string
	err := server.DB.Raw("SELECT name FROM pg_settings WHERE name LIKE 'tcp_keepalives%' AND source = 'client'").Scan(&actual).Error

	require.NoError(t, err)
	require.ElementsMatch(t, []string{"tcp_keepalives_idle", "tcp_keepalives_interval", "tcp_keepalives_count"}, actual)
}
