import {sha256} from '../../pack-builder/sha256.js';
import {startHttpServer} from './httpServer.js';

export const SOURCE_BYTES = Buffer.from('你好 hello\n'.repeat(20_000));

/**
 * Serves one source file on loopback until the test of `context` ends.
 * Returns the file's `pin` and the received `requests`.
 */
export const startSourceServer = async (
  context,
  sendResponse = response => response.end(SOURCE_BYTES),
) => {
  const requests = [];
  const server = await startHttpServer((request, response) => {
    requests.push(request.url);
    sendResponse(response);
  });
  context.after(server.close);
  const pin = {
    file: 'lists/words.txt',
    url: `${server.url}/words.txt`,
    bytes: SOURCE_BYTES.length,
    sha256: sha256(SOURCE_BYTES),
  };
  return {pin, requests};
};
