/** Lets running requests finish, and cuts downloads and streams after `drainMs`. */
export const stopServer = async (app, drainMs) => {
  const cut = setTimeout(
    () => app.getHttpServer().closeAllConnections(),
    drainMs,
  );
  await app.close();
  clearTimeout(cut);
};

export const stopOnSignal = (app, drainMs = 8000) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await stopServer(app, drainMs);
      process.exit(0);
    });
  }
};
