package apitest

import "sync"

// StartRequest sends request in the background and returns a function that waits for its response.
func StartRequest(request func() *Response) (waitForResponse func() *Response) {
	var response *Response
	done := make(chan struct{})
	go func() {
		defer close(done)
		response = request()
	}()
	return func() *Response {
		<-done
		return response
	}
}

// RunConcurrently starts all requests at once and returns their responses in the same order.
// Their transactions overlap only by chance, so a test of one lock uses RunRace.
func RunConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { responses[index] = request() })
	}
	group.Wait()
	return responses
}

// RunRace makes the transactions of requests overlap: none writes to table until each has run as far as
// it can, in the given order. A rule that is checked without a lock therefore breaks on every run.
func (s *Server) RunRace(table string, requests ...func() *Response) []*Response {
	s.t.Helper()
	barrier := s.BlockWrites(table)
	waits := make([]func() *Response, len(requests))
	for index, request := range requests {
		waits[index] = StartRequest(request)
		barrier.WaitForBlocked(index + 1)
	}
	barrier.Release()
	responses := make([]*Response, len(requests))
	for index, waitForResponse := range waits {
		responses[index] = waitForResponse()
	}
	return responses
}
