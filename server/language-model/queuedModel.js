import {ModelError} from './index.js';

// Long enough for a CPU to evaluate a full context before the first token.
const IDLE_TIMEOUT_MS = 180_000;

/** A semaphore with a bounded queue, of which one user may occupy at most half. */
const createSemaphore = ({slotCount, maxQueueLength}) => {
  const waiters = new Set();
  let freeSlotCount = slotCount;

  const isQueueFull = userId => {
    if (waiters.size >= maxQueueLength) return true;
    if (!userId) return false;
    const ownWaiters = [...waiters].filter(waiter => waiter.userId === userId);
    return ownWaiters.length >= maxQueueLength / 2;
  };

  const acquireSlot = async (signal, userId) => {
    signal.throwIfAborted();
    if (freeSlotCount > 0) {
      freeSlotCount--;
      return;
    }
    if (isQueueFull(userId)) {
      throw new ModelError(
        'busy',
        `The queue is full (length=${waiters.size})`,
      );
    }
    await new Promise((resolve, reject) => {
      const waiter = {userId, resolve};
      waiters.add(waiter);
      signal.addEventListener('abort', () => {
        waiters.delete(waiter);
        reject(signal.reason);
      });
    });
  };

  const releaseSlot = () => {
    const [nextWaiter] = waiters;
    if (nextWaiter) {
      waiters.delete(nextWaiter);
      nextWaiter.resolve();
    } else {
      freeSlotCount++;
    }
  };

  return {acquireSlot, releaseSlot};
};

/**
 * Wraps `model` so that `slotCount` requests run concurrently and `maxQueueLength`
 * wait; further requests are rejected as `busy`. A request that yields no chunk for
 * `idleTimeoutMs` is aborted.
 */
export const createQueuedModel = (
  model,
  {idleTimeoutMs = IDLE_TIMEOUT_MS, ...limits},
) => {
  const {acquireSlot, releaseSlot} = createSemaphore(limits);
  const createTimeoutError = () =>
    new ModelError('failed', `No output for idleTimeoutMs=${idleTimeoutMs}`);

  return {
    ...model,

    async *stream(request) {
      const timeoutController = new AbortController();
      const signal = AbortSignal.any(
        [request.signal, timeoutController.signal].filter(Boolean),
      );
      await acquireSlot(signal, request.userId);
      const idleTimer = setTimeout(
        () => timeoutController.abort(createTimeoutError()),
        idleTimeoutMs,
      );
      try {
        for await (const chunk of model.stream({...request, signal})) {
          signal.throwIfAborted();
          idleTimer.refresh();
          yield chunk;
        }
      } catch (error) {
        signal.throwIfAborted();
        throw error;
      } finally {
        clearTimeout(idleTimer);
        releaseSlot();
      }
    },
  };
};
