import {HANG} from '../support/scriptedModel.js';
import {expect} from './fixtures.js';
import {clickButton, getButton, getVisibleText} from './support/review.js';
import {
  getComposer,
  openTutor,
  sendQuestion,
  test,
  waitForReply,
} from './support/tutor.js';

const getLastUserPrompt = model =>
  model.requests.at(-1).messages.at(-1).content;

const expectGenerationAborted = model =>
  expect.poll(() => model.requests.at(-1).signal.aborted).toBe(true);

test('acceptance 7: offline, Tutor shows its message and disables the composer', async ({
  device,
  page,
}) => {
  await device.signIn();
  await device.setOffline(true);
  await device.openTab('Tutor');
  await expect(getVisibleText(page, 'Tutor needs a connection')).toBeVisible();
  await expect(getComposer(page)).toBeDisabled();
  await expect(getComposer(page)).not.toBeEditable();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await device.setOffline(false);
  await expect(getComposer(page)).toBeEditable();
});

test("a reply's Chinese is annotated from the dictionary", async ({
  device,
  page,
  model,
}) => {
  await openTutor(device);
  await clickButton(page, 'When do I use 了?');
  await waitForReply(page);
  const sentence = page.getByTestId('sentence');

  await test.step('it has pinyin', () =>
    expect(sentence).toContainText(/Wǒ zuótiān chī ?le liǎng ?cì huǒguō\./));
  await test.step('it plays', async () => {
    await clickButton(page, 'Play the sentence');
    await expect.poll(device.sounds).toHaveLength(1);
  });
  await test.step('it can be starred', async () => {
    await clickButton(page, 'Star 我昨天吃了两次火锅。');
    await expect(getButton(page, 'Unstar 我昨天吃了两次火锅。')).toBeVisible();
  });
  await test.step('a word leads to a conversation about its entry', async () => {
    await sentence.getByRole('link', {name: '火锅'}).click();
    await clickButton(page, 'Ask tutor about this');
    await sendQuestion(page, 'Is it formal?');
    await waitForReply(page);
    expect(getLastUserPrompt(model)).toMatch(
      /火锅 \[huǒguō\].*Is it formal\?/s,
    );
  });
});

test('an interrupted reply keeps its text', async ({device, page, model}) => {
  const reply = page.getByTestId('reply');
  await openTutor(device);

  await test.step('after Stop', async () => {
    model.script = () => ['The first half', HANG];
    await sendQuestion(page, 'Hello');
    await expect(reply).toContainText('The first half');
    await clickButton(page, 'Stop the reply');
    await expect(reply).toContainText(/The first half.*stopped here/);
    await expectGenerationAborted(model);
  });
  await test.step('after a model error', async () => {
    model.script = () => ['A little more', new Error()];
    await clickButton(page, 'Retry');
    await expect(reply).toContainText(/A little more.*broke off/);
  });
  await test.step('after leaving the screen', async () => {
    model.script = () => ['On and on', HANG];
    await clickButton(page, 'Retry');
    await expect(reply).toContainText('On and on');
    await clickButton(page, 'Back');
    await expectGenerationAborted(model);
    await page.getByTestId('conversation').getByText('Hello').click();
    await expect(reply).toContainText(/On and on.*stopped here/);
  });
});

test('a conversation is readable offline on a second device', async ({
  device,
  page,
  newDevice,
}) => {
  const {user} = await openTutor(device);
  await sendQuestion(page, 'Where does the count go?');
  await waitForReply(page);

  const secondDevice = await newDevice();
  const secondPage = secondDevice.page;
  const transcriptRequest = secondPage.waitForEvent(
    'requestfinished',
    request =>
      request.method() === 'GET' &&
      request.url().includes('/tutor/conversations/'),
  );
  await openTutor(secondDevice, {email: user.email});
  await transcriptRequest;
  await secondDevice.setOffline(true);
  await getVisibleText(secondPage, 'Where does the count go?').click();
  await expect(secondPage.getByTestId('reply')).toContainText('hotpot twice');

  await secondDevice.launch();
  await secondDevice.openTab('Tutor');
  await getVisibleText(secondPage, 'Where does the count go?').click();
  await expect(secondPage.getByTestId('reply')).toContainText('hotpot twice');
});

test('a conversation is edited from its sheet', async ({device, page, api}) => {
  const session = await openTutor(device);
  const fetchTitles = async () => {
    const {conversations} = await api.get('/tutor/conversations', session);
    return conversations.map(({title}) => title);
  };
  await sendQuestion(page, 'Where does the count go?');
  await waitForReply(page);

  await test.step('rename', async () => {
    await clickButton(page, 'Rename or delete');
    await page.getByRole('textbox', {name: 'Title'}).fill('Counting');
    await clickButton(page, 'Save title');
    await expect(page.getByRole('heading', {name: 'Counting'})).toBeVisible();
    expect(await fetchTitles()).toEqual(['Counting']);
  });
  await test.step('delete', async () => {
    await clickButton(page, 'Rename or delete');
    await clickButton(page, 'Delete conversation');
    await clickButton(page, 'Delete');
    await expect(getVisibleText(page, 'What shall we work on?')).toBeVisible();
    expect(await fetchTitles()).toEqual([]);
  });
});

test('a question that the server did not accept returns to the composer', async ({
  device,
  page,
  api,
}) => {
  const interceptOnce = handleRoute =>
    page.route('**/tutor/messages', handleRoute, {times: 1});
  await openTutor(device);

  await test.step('after a network error', async () => {
    await interceptOnce(route => route.abort());
    await sendQuestion(page, 'My long question');
    await expect(page.getByRole('alert')).toContainText("Can't reach Cidou");
    await expect(getComposer(page)).toHaveValue('My long question');
  });
  await test.step('after the paywall', async () => {
    await interceptOnce(async route => {
      await api.post('/dev/clock', {advanceDays: 8});
      await route.continue();
    });
    await clickButton(page, 'Send');
    await page.getByRole('button', {name: /^Subscribe for/}).click();
    await expect(getComposer(page)).toHaveValue('My long question');
  });
});
