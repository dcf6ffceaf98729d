import {createImageForm} from './imageForm.js';
import {SMALL_JPEG} from './populatedAccount.js';
import {HOTPOT, at, card, log, star} from './studyRecords.js';

const PHONE = '+14155550100';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Returns each route that `server` serves, as `METHOD /path`. */
export const listServedRoutes = server =>
  server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(layer => layer.route)
    .map(({route}) => `${route.stack[0].method.toUpperCase()} ${route.path}`);

/** Maps each route to a well-formed `{parameter, query, body}` that uses the ids of `account`. */
export const createRouteTable = account => ({
  'GET /health': {},
  'GET /auth/methods': {},
  'POST /auth/phone/start': {body: {phone: PHONE}},
  'POST /auth/phone/verify': {body: {phone: PHONE, code: '123456'}},
  'POST /auth/email': {body: {email: 'other@example.com', code: '123456'}},
  'POST /auth/refresh': {body: {refreshToken: `${UNKNOWN_ID}.1.signature`}},
  'POST /auth/sign-out': {body: {sessionId: UNKNOWN_ID}},

  'GET /me': {},
  'PATCH /me': {body: {displayName: 'Renamed', id: account.owner.user.id}},
  'DELETE /me': {body: {id: account.owner.user.id}},
  'POST /me/onboarding': {body: {level: 'advanced', dailyNewGoal: 20}},
  'GET /me/entitlement': {},
  'POST /me/receipts': {body: {receipt: account.receipt}},
  'POST /me/opened-entries': {body: {opened: [{entryId: 1, at: at(0)}]}},
  'GET /me/settings': {},
  'PATCH /me/settings': {
    body: {autoplay: false, studyHskLevel: 2, ageMs: {autoplay: 0}},
  },
  'POST /me/photo': {body: createImageForm(SMALL_JPEG)},
  'GET /photos/:id': {parameter: account.photoUrl.split('/').pop()},
  'GET /partners': {},
  'POST /partners': {body: {inviteCode: '00000000'}},
  'DELETE /partners/:id': {parameter: account.partnershipId},

  'GET /dict/info': {},
  'GET /dict/search': {query: {q: 'ni hao', view: 'full'}},
  'GET /dict/entries/:id': {parameter: '1'},
  'POST /dict/words': {body: {ids: [1]}},
  'POST /dict/annotate': {body: {texts: ['你好']}},
  'POST /dict/match': {body: {headwords: ['你好']}},
  'GET /dict/study-words': {query: {afterRank: 0, hskLevel: 1, limit: 5}},
  'GET /dict/hsk/:level': {parameter: '1'},
  'GET /dict/characters/:character': {parameter: '好'},
  'POST /dict/recognize': {body: {strokes: [[[0, 0]], [[9, 9]]]}},
  'GET /dict/audio': {query: {key: 'ni3'}},
  'POST /dict/audio': {body: {key: 'ni3'}},
  'GET /dict/manifest': {},
  'GET /dict/packs/:version': {parameter: 'unknown'},

  'GET /sync': {query: {since: 0, userId: account.owner.user.id}},
  'POST /sync': {
    body: {
      stars: [
        star(HOTPOT.id, {
          deleted: true,
          updatedAt: at(9),
          word: HOTPOT,
          userId: account.owner.user.id,
        }),
      ],
      cards: [card(1, {updatedAt: at(9)})],
      reviewLogs: [log('log-1', {grade: 'again'})],
      studyDays: [
        {date: '2025-03-10', newCount: 1, reviewCount: 1, correctRate: 1},
      ],
    },
  },

  'POST /tutor/messages': {
    body: {
      conversationId: account.conversationId,
      about: '火锅',
      messages: [{role: 'user', text: 'Hello'}],
    },
  },
  'GET /tutor/conversations': {},
  'GET /tutor/conversations/:id': {parameter: account.conversationId},
  'PATCH /tutor/conversations/:id': {
    parameter: account.conversationId,
    body: {title: 'Renamed'},
  },
  'DELETE /tutor/conversations/:id': {parameter: account.conversationId},
  'POST /camera/translate': {body: createImageForm(SMALL_JPEG)},
  'GET /camera/scans': {},
  'DELETE /camera/scans/:id': {parameter: account.scanId},
});

export const sendRouteRequest = (client, route, {parameter, query, body}) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+/, () => encodeURIComponent(parameter));
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body);
};
