import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderInStack} from '../../../../test/jest/renderInStack.js';
import {handIn} from '../../../config/outside.js';
import {updateTutorStatus} from '../state/conversations.js';
import {
  registerPendingQuestion,
  restorePendingQuestion,
  setDraft,
} from '../state/drafts.js';
import {Composer} from './Composer.js';

const DRAFT_KEY = 'conversation';
const NOW = new Date(2027, 0, 1, 20).getTime();
const RESETS_AT = new Date(2027, 0, 2, 8, 29, 10).toISOString();

const onSend = jest.fn();

const renderComposer = status => {
  updateTutorStatus({
    available: true,
    remaining: 200,
    resetsAt: RESETS_AT,
    ...status,
  });
  return renderInStack(<Composer draftKey={DRAFT_KEY} onSend={onSend} />);
};

const getInput = () => screen.getByLabelText('Message the tutor');
const getSendButton = () => screen.getByRole('button', {name: 'Send'});

beforeEach(() => {
  handIn({clock: {now: () => NOW}});
  setDraft(DRAFT_KEY, '');
  onSend.mockClear();
});

test('Send passes the trimmed text to onSend', async () => {
  await renderComposer();
  fireEvent.changeText(getInput(), ' 你好 ');
  fireEvent.press(getSendButton());
  expect(onSend.mock.calls).toEqual([['你好']]);
});

test('typed text is not written back to the input, which would end composition', async () => {
  await renderComposer();
  fireEvent.changeText(getInput(), 'ni hao');
  const {value, defaultValue} = getInput().props;
  expect({value, defaultValue}).toEqual({value: undefined, defaultValue: ''});
});

test("a phone's return key does not send", async () => {
  await renderComposer();
  fireEvent.changeText(getInput(), '你好');
  fireEvent(getInput(), 'keyPress', {nativeEvent: {key: 'Enter'}});
  expect(onSend).not.toHaveBeenCalled();
});

test('a draft of 2,001 characters is marked as too long to send', async () => {
  await renderComposer();
  fireEvent.changeText(getInput(), '好'.repeat(2001));
  expect(screen.getByText('Too long: 2,001 / 2,000')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('a rejected question is restored before the text typed since', async () => {
  await renderComposer();
  registerPendingQuestion(DRAFT_KEY, 'First');
  fireEvent.changeText(getInput(), 'Second');
  act(restorePendingQuestion);
  expect(getInput().props.defaultValue).toBe('First\nSecond');
});

test('a low message count is shown', async () => {
  await renderComposer({remaining: 1});
  expect(screen.getByText('1 message left today')).toBeOnTheScreen();
});

test('the daily limit notice states the reset time, rounded up', async () => {
  await renderComposer({remaining: 0});
  expect(screen.getByText(/ask again tomorrow at 8:30 am/)).toBeOnTheScreen();
});

test('a daily limit that has reset leaves the input enabled', async () => {
  await renderComposer({
    remaining: 0,
    resetsAt: new Date(NOW - 1).toISOString(),
  });
  expect(getInput()).toBeEnabled();
});

test('a server without a model is explained', async () => {
  await renderComposer({available: false});
  expect(screen.getByText(/isn't set up on this server/)).toBeOnTheScreen();
});
