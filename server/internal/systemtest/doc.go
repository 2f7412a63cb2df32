// Package systemtest tests the crewline binary as processes on loopback: replicas, faults, backups and upgrades.
//
// A test prepares its records through apitest's in-process server, which runs no scheduler and sends no mail.
// The processes share that server's database and receipt directory.
package systemtest
