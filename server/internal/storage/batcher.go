package storage

import (
	"context"
	"sync"
)

// batcher merges concurrent calls into one query. It adds no delay: a call starts at once when no
// batch is running, and otherwise joins the next batch.
type batcher[Input, Output any] struct {
	// processBatch returns one output per input, in the same order.
	processBatch func(ctx context.Context, inputs []Input) ([]Output, error)

	runningMutex sync.Mutex
	pendingMutex sync.Mutex
	pending      *batch[Input, Output]
}

type batch[Input, Output any] struct {
	inputs  []Input
	outputs []Output
	err     error
	done    chan struct{}
}

func (b *batcher[Input, Output]) submitInput(ctx context.Context, input Input) (Output, error) {
	b.pendingMutex.Lock()
	if b.pending == nil {
		b.pending = &batch[Input, Output]{done: make(chan struct{})}
		// The batch serves several callers, so one caller's cancellation must not stop it.
		go b.runPendingBatch(context.WithoutCancel(ctx))
	}
	joinedBatch := b.pending
	index := len(joinedBatch.inputs)
	joinedBatch.inputs = append(joinedBatch.inputs, input)
	b.pendingMutex.Unlock()

	var zeroOutput Output
	select {
	case <-ctx.Done():
		return zeroOutput, ctx.Err()
	case <-joinedBatch.done:
		if joinedBatch.err != nil {
			return zeroOutput, joinedBatch.err
		}
		return joinedBatch.outputs[index], nil
	}
}

func (b *batcher[Input, Output]) runPendingBatch(ctx context.Context) {
	b.runningMutex.Lock()
	defer b.runningMutex.Unlock()

	b.pendingMutex.Lock()
	currentBatch := b.pending
	b.pending = nil
	b.pendingMutex.Unlock()

	currentBatch.outputs, currentBatch.err = b.processBatch(ctx, currentBatch.inputs)
	close(currentBatch.done)
}
