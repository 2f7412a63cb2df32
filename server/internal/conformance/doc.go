// Package conformance holds the tests that apply to every operation of the contract:
// who may call it, what it may reveal, and how it treats malformed input.
// A new operation needs a row in one of the *_rows_test.go files.
package conformance
