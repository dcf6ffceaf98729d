import {createHash} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startHttpServer} from './httpServer.js';

const sendListing = (response, files, sha256) => {
  const Files = files.map(({path}) => ({Path: path, Sha256: sha256}));
  response.end(JSON.stringify({Code: 200, Success: true, Data: {Files}}));
};

const sendContent = (response, content, range) => {
  response.setHeader('Accept-Ranges', 'bytes');
  if (!range) return response.end(content);
  const [first, last] = range.match(/\d+/g).map(Number);
  response.statusCode = 206;
  response.setHeader(
    'Content-Range',
    `bytes ${first}-${last}/${content.length}`,
  );
  response.end(content.subarray(first, last + 1));
};

/**
 * Starts a fake ModelScope that serves the Buffer `content` for each of `files`,
 * behind a redirect. `settings` holds its URL and an empty model directory.
 * To inject a fault, set `errorStatus`, `sha256` or `handleNextRange(response)`.
 */
export const startFakeModelHub = async (t, files, content) => {
  const hub = {
    requestUrls: [],
    sha256: createHash('sha256').update(content).digest('hex'),
  };

  const server = await startHttpServer(({url, headers}, response) => {
    hub.requestUrls.push(url);
    if (hub.errorStatus) {
      response.writeHead(hub.errorStatus).end();
    } else if (url.includes('/repo/files?')) {
      sendListing(response, files, hub.sha256);
    } else if (url.includes('/repo?')) {
      response.writeHead(302, {Location: '/storage'}).end();
    } else if (headers.range && hub.handleNextRange) {
      hub.handleNextRange(response);
      hub.handleNextRange = null;
    } else {
      sendContent(response, content, headers.range);
    }
  });

  const modelDir = mkdtempSync(join(tmpdir(), 'cidou-models-'));
  t.after(() => {
    server.close();
    rmSync(modelDir, {recursive: true, maxRetries: 3});
  });
  hub.settings = {modelHubUrl: server.url, modelDir};
  return hub;
};
