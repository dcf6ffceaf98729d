import {ModelError} from '../../server/language-model/index.js';
import {clickButton, getVisibleText} from '../e2e/support/review.js';
import {
  getComposer,
  openTutor,
  sendQuestion,
  test,
  waitForReply,
} from '../e2e/support/tutor.js';
import {HANG} from '../support/scriptedModel.js';
import {shoot, test as testWithoutModel} from './fixtures.js';

const UNAVAILABLE_STATES = {
  'no-model': {available: false},
  'daily-limit': {
    available: true,
    remaining: 0,
    resetsAt: new Date(Date.now() + 3_600_000),
  },
};

test('tutor chat', async ({device, page, model}) => {
  await openTutor(device);
  await getVisibleText(page, 'What shall we work on?').waitFor();
  await shoot(page, 'tutor-empty');

  await sendQuestion(page, 'Is this right? 我昨天吃火锅了两次。');
  await waitForReply(page);
  await shoot(page, 'chat');

  model.script = () => [
    'At the end of a sentence, 了 marks a change of ',
    HANG,
  ];
  await sendQuestion(page, 'Why not at the end?');
  await getVisibleText(page, 'marks a change').waitFor();
  await shoot(page, 'chat-streaming');

  await clickButton(page, 'Stop the reply');
  await device.setOffline(true);
  await getVisibleText(page, 'Tutor needs a connection').waitFor();
  await shoot(page, 'chat-offline');
});

test('tutor chat about a word', async ({device, page, model}) => {
  await openTutor(device);
  await sendQuestion(page, 'Where does the count go?');
  await page.getByRole('link', {name: '火锅'}).click();
  await clickButton(page, 'Ask tutor about this');
  await shoot(page, 'chat-about-word');

  model.script = () => new ModelError('busy');
  await sendQuestion(page, 'Is it formal?');
  await page.getByRole('alert').waitFor();
  await getComposer(page).fill(
    'Is it formal? I would like to invite my teacher to dinner, and I want to be polite.',
  );
  await shoot(page, 'chat-busy');
});

test('tutor conversations', async ({device, page, model}) => {
  await openTutor(device);
  await sendQuestion(
    page,
    'Where does the count go in a sentence with an object?',
  );
  await waitForReply(page);
  await clickButton(page, 'Back');
  model.script = () =>
    '问得好！“才”表示比想的晚，“就”表示比想的早。\n\n> 他十点**才**起床。\n> He did not get up until ten.';
  await sendQuestion(page, '“才”和“就”有什么区别？');
  await waitForReply(page);
  await shoot(page, 'chat-chinese');

  await clickButton(page, 'Back');
  await shoot(page, 'tutor-conversations');
  await page.getByRole('button', {name: /^Rename or delete Where/}).click();
  await shoot(page, 'tutor-rename');
});

test('tutor unavailable', async ({device, page}) => {
  await openTutor(device);
  await device.setOffline(true);
  await getVisibleText(page, 'Tutor needs a connection').waitFor();
  await shoot(page, 'tutor-offline');
  await device.setOffline(false);

  for (const [name, status] of Object.entries(UNAVAILABLE_STATES)) {
    await page.route('**/tutor/conversations', async route =>
      route.fulfill({
        response: await route.fetch(),
        json: {conversations: [], status},
      }),
    );
    await device.launch();
    await device.openTab('Tutor');
    await shoot(page, `tutor-${name}`);
  }
});

testWithoutModel('tutor fallback', async ({device, page}) => {
  await openTutor(device);
  await clickButton(page, 'When do I use 了?');
  await waitForReply(page);
  await shoot(page, 'chat-fallback-grammar');
  await sendQuestion(page, 'What does 火锅 mean?');
  await getVisibleText(page, 'means:').waitFor();
  await waitForReply(page);
  await shoot(page, 'chat-fallback-word');
});
