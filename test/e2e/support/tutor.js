import {startFakeModelServer} from '../../support/fakeModelServer.js';
import {createScriptedModel} from '../../support/scriptedModel.js';
import {expect, test as base} from '../fixtures.js';
import {getButton} from './review.js';

const REPLY_CHUNKS = [
  'Very close! The count goes **right after** the verb and its 了:\n\n',
  '> 我昨天吃**了两次**火锅。\n> I had hotpot twice yesterday.\n\n',
  '- 次 counts occasions.\n- 遍 means from start to finish.',
];

/** Adds `model`, a scripted model that the API reaches through CIDOU_MODEL_URL. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright parses the pattern.
  model: ({}, provide) => provide(createScriptedModel(() => REPLY_CHUNKS)),
  apiEnv: async ({model}, provide) => {
    const server = await startFakeModelServer(model);
    await provide({CIDOU_MODEL_URL: server.url});
    server.close();
  },
});

export const getComposer = page =>
  page.getByRole('textbox', {name: 'Message the tutor'});

export const sendQuestion = async (page, text) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
};

export const waitForReply = page =>
  expect(getButton(page, 'Copy the reply')).toBeVisible();

export const openTutor = async (device, loginOptions) => {
  const session = await device.signIn(loginOptions);
  await device.openTab('Tutor');
  return session;
};
