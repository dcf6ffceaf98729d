import assert from 'node:assert/strict';
import {getPackagedModels} from '../../dev/ocr.js';
import {createOcrClient} from '../../server/camera/ocr/createOcrClient.js';
import {ScansService} from '../../server/camera/scans.service.js';
import {createImageForm, createSolidImage} from './imageForm.js';
import {buildTestPack} from './pack.js';
import {createScriptedModel} from './scriptedModel.js';
import {startTestServer} from './server.js';
import {HOTPOT, card, log, star} from './studyRecords.js';
import {askTutor} from './tutorClient.js';

/** Occurs in every text that `createPopulatedAccount` stores. */
export const PRIVATE_TEXT = 'private-marker';

export const SMALL_JPEG = await createSolidImage(32, 32).jpeg().toBuffer();

/** Starts a test server with a pack, OCR and a language model, so no route returns 503. */
export const startCompleteServer = async () =>
  startTestServer({
    settings: {packDir: (await buildTestPack()).directory},
    languageModel: createScriptedModel(),
    ocr: createOcrClient(getPackagedModels),
  });

const expectSuccess = async request => {
  const {status, body} = await request;
  assert.ok(status < 300, `status ${status}: ${JSON.stringify(body)}`);
  return body;
};

/** Creates an account with a row in every user table. Returns its clients and row ids. */
export const createPopulatedAccount = async server => {
  const owner = await server.signIn();
  const partner = await server.signIn();
  const {receipt} = server.store.purchase(owner.user.email, 'monthly');

  await expectSuccess(owner.post('/me/receipts', {receipt}));
  await expectSuccess(owner.patch('/me', {displayName: PRIVATE_TEXT}));
  await expectSuccess(owner.patch('/me/settings', {autoplay: true}));
  await expectSuccess(
    owner.post('/sync', {
      stars: [star(HOTPOT.id, {word: {...HOTPOT, gloss: PRIVATE_TEXT}})],
      cards: [card(1)],
      reviewLogs: [log('log-1')],
    }),
  );
  const {photoUrl} = await expectSuccess(
    owner.post('/me/photo', createImageForm(SMALL_JPEG)),
  );
  const partnership = await expectSuccess(
    owner.post('/partners', {inviteCode: partner.user.inviteCode}),
  );
  const {conversationId} = await askTutor(owner, PRIVATE_TEXT);
  const scan = await server.app
    .get(ScansService)
    .saveScan(owner.user, [{source: '火锅', translation: PRIVATE_TEXT}]);

  return {
    owner,
    partner,
    receipt,
    photoUrl,
    conversationId,
    partnershipId: partnership.id,
    scanId: scan.id,
  };
};

/** Returns the rows of every table as JSON strings, by table name. */
export const dumpTables = async server => {
  const tables = await server.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rowsByTable = {};
  for (const {tablename} of tables) {
    const rows = await server.query(
      `SELECT row_to_json(item)::text AS json FROM ${tablename} AS item ORDER BY 1`,
    );
    rowsByTable[tablename] = rows.map(row => row.json);
  }
  return rowsByTable;
};
