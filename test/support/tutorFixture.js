import {after, beforeEach} from 'node:test';
import {createScriptedModel} from './scriptedModel.js';
import {startTestServer} from './server.js';

/** Starts a server with a scripted model, whose script is reset before each test. */
export const startTutorFixture = async (packDir = '.data/no-pack') => {
  const model = createScriptedModel();
  const server = await startTestServer({
    settings: {packDir},
    languageModel: model,
    logger: false,
  });
  beforeEach(() => {
    model.script = () => ['A ', 'reply.'];
  });
  after(() => server.close());
  return {server, model};
};
