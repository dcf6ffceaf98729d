import {json as readJson} from 'node:stream/consumers';
import {startHttpServer} from './httpServer.js';

export const formatDeltaEvent = (delta, finishReason = null) => {
  const choices = [{delta, finish_reason: finishReason}];
  return `data: ${JSON.stringify({choices})}\n\n`;
};

/** Serves a scripted `model` over the OpenAI chat completions protocol. */
export const startFakeModelServer = model =>
  startHttpServer(async (request, response) => {
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    const {messages} = await readJson(request);
    try {
      const chunks = model.stream({messages, signal: controller.signal});
      for await (const content of chunks) {
        response.write(formatDeltaEvent({content}));
      }
      response.write(formatDeltaEvent({}, 'stop'));
    } catch (error) {
      if (!response.headersSent) {
        response.writeHead(error.code === 'busy' ? 503 : 500);
      }
    }
    response.end();
  });
