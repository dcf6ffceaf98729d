// Until the headers are sent, a full queue can still be rejected with an HTTP status.
const HEADER_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Creates a server-sent event stream whose first event is `start` with `startData`.
 * It opens at the first `sendEvent` or after HEADER_DELAY_MS. `signal` aborts when
 * the client disconnects.
 */
export const createEventStream = (response, startData) => {
  const controller = new AbortController();
  const {signal} = controller;
  let heartbeatTimer;

  const writeEvent = (event, data) =>
    response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);

  const openStream = () => {
    if (response.headersSent || signal.aborted) return;
    response.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    writeEvent('start', startData);
    heartbeatTimer = setInterval(
      () => response.write(': heartbeat\n\n'),
      HEARTBEAT_INTERVAL_MS,
    );
  };

  const openTimer = setTimeout(openStream, HEADER_DELAY_MS);
  if (response.destroyed) controller.abort();
  response.on('close', () => controller.abort());

  return {
    signal,
    isOpen: () => response.headersSent,
    sendEvent: (event, data) => {
      openStream();
      if (!signal.aborted) writeEvent(event, data);
    },
    stopTimers: () => {
      clearTimeout(openTimer);
      clearInterval(heartbeatTimer);
    },
  };
};
