package faultrun

import (
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"

	"kinme.app/server/internal/clock"
	"kinme.app/server/test/fakepayment"
)

const (
	gatewayKey             = "fault-run-key"
	requestDropProbability = 0.03
	replyDropProbability   = 0.1
)

// faultyGateway drops some requests before they arrive, and some replies after money has moved.
type faultyGateway struct {
	*fakepayment.Gateway
	droppedRequestCount, droppedReplyCount atomic.Int64

	mutex  sync.Mutex
	random *rand.Rand
}

func newFaultyGateway() *faultyGateway {
	gateway := &faultyGateway{
		Gateway: fakepayment.New(fakepayment.Options{Clock: clock.System{}, Key: gatewayKey}),
		random:  rand.New(rand.NewPCG(*seed, 0)),
	}
	gateway.SetReplyHook(func() { gateway.dropRandomly(replyDropProbability, &gateway.droppedReplyCount) })
	return gateway
}

func (g *faultyGateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	g.dropRandomly(requestDropProbability, &g.droppedRequestCount)
	g.Gateway.ServeHTTP(writer, request)
}

func (g *faultyGateway) dropRandomly(probability float64, dropCount *atomic.Int64) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.random.Float64() < probability {
		dropCount.Add(1)
		fakepayment.DropReply()
	}
}
