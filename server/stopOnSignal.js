const IDLE_CHECK_INTERVAL_MS = 50;

/** Lets in-flight requests finish, and aborts those still running after `drainTimeoutMs`. */
export const stopServer = async (app, drainTimeoutMs) => {
  const httpServer = app.getHttpServer();
  // close() only ends the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    drainTimeoutMs,
  );
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }
};

export const stopOnSignal = (app, drainTimeoutMs = 8000) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      console.log(`Received ${signal}; shutting down.`);
      await stopServer(app, drainTimeoutMs);
      process.exit(0);
    });
  }
};
