import {once} from 'node:events';
import {createServer} from 'node:http';

/** Starts an HTTP server on a free loopback port. */
export const startHttpServer = async handleRequest => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};
