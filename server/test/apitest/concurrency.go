package apitest

import "sync"

// SendConcurrently runs send in requestCount goroutines, and returns the responses by index.
func SendConcurrently[T any](requestCount int, send func(index int) T) []T {
	responses := make([]T, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
