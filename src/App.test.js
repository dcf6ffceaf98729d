import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';
import {getLatestPlayer} from '../test/jest/phone/fakeAudio.js';
import {
  disconnectNetwork,
  expectText,
  openRoute,
  pressButton,
  renderApp,
  setUpPhoneApp,
  signIn,
  typeText,
} from '../test/jest/phone/phoneApp.js';
import {codeSentTo} from '../test/support/codes.js';
import {features} from './features/index.js';
import {checkSubscription} from './features/subscription/index.js';
import {getDictionary} from './services/dictionary.js';
import {publicHttp} from './services/http/index.js';
import {endSession} from './services/session.js';

setUpPhoneApp();

const TAB_CASES = [
  {name: 'Dictionary', expectedText: 'Pinyin, tones or not'},
  {name: 'Review', expectedText: 'Start review'},
  {name: 'Tutor', expectedText: 'What shall we work on?'},
  {name: 'Camera', expectedText: 'Aim at a sign, menu or note'},
  {name: 'Me', expectedText: /^best \d+$/},
];

const SCREEN_CASES = [
  {name: 'About', expectedText: 'Words and voices'},
  {
    name: 'Character',
    params: {character: '好'},
    expectedText: /[1-6] of 6 strokes/,
  },
  {
    name: 'Chat',
    params: {question: 'What does 火锅 mean?'},
    expectedText: /hot ?pot/,
  },
  {name: 'Download', expectedText: /\d MB/},
  {name: 'ImportWords', expectedText: 'Paste a list'},
  {name: 'Partners', expectedText: 'Test partner'},
  {name: 'Phrasebook', expectedText: 'huǒguō'},
  {name: 'Privacy', expectedText: 'What we keep'},
  {name: 'Profile', expectedText: 'subscriber@example.com'},
  {name: 'RecentScans', expectedText: /Photos are not kept/},
  {name: 'ReviewSession', expectedText: 'Show answer'},
  {name: 'Sessions', expectedText: /\d+% right/},
  {name: 'Settings', expectedText: '10 new words'},
  {name: 'StoppedWords', expectedText: 'No stopped words'},
  {name: 'Subscription', expectedText: 'Subscribed'},
  {name: 'Terms', expectedText: 'The free trial'},
  {name: 'WordList', params: {level: 1}, expectedText: 'wǒ'},
  {name: 'WordLists', expectedText: 'HSK 1'},
];

// These need a particular account or runtime params, so each has its own test.
const OTHER_SCREENS = [
  'Entry',
  'Onboarding',
  'Paywall',
  'ScanResult',
  'Welcome',
];

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const openEntry = async query => {
  const {results} = await getDictionary().search(query);
  await openRoute('Entry', {id: results[0].id});
};

const moveToBackground = () =>
  act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') {
        listener('background');
      }
    }
  });

const openTab = name => openRoute('Home', {screen: name});

test('TAB_CASES covers every tab', () => {
  const tabNames = features.flatMap(feature => feature.tab?.name ?? []);
  expect(TAB_CASES.map(({name}) => name)).toEqual(tabNames);
});

test('SCREEN_CASES and OTHER_SCREENS cover every screen', () => {
  const screenNames = features.flatMap(({screens = {}}) =>
    Object.keys(screens),
  );
  const testedNames = [...SCREEN_CASES.map(({name}) => name), ...OTHER_SCREENS];
  expect(testedNames.sort()).toEqual(screenNames.sort());
});

describe('signed out', () => {
  beforeEach(() => endSession());

  test('signing in on Welcome opens Onboarding', async () => {
    const phone = '+14155550100';
    await renderApp();
    await expectText('Send code');
    await typeText('Phone number', phone);
    await pressButton('Send code');
    await expectText('Change number');
    const {data: outbox} = await publicHttp.get('/dev/outbox');
    await typeText('Six-digit code', codeSentTo(outbox, phone));
    await expectText('Where are you now?');
  });
});

describe('a subscriber', () => {
  beforeAll(async () => {
    await signIn('subscriber');
    await checkSubscription();
  });

  test.each(TAB_CASES)(
    'the $name tab renders',
    async ({name, expectedText}) => {
      await openTab(name);
      await expectText(expectedText);
    },
  );

  test.each(SCREEN_CASES)(
    '$name renders',
    async ({name, params, expectedText}) => {
      await openRoute(name, params);
      await expectText(expectedText);
    },
  );

  test('Entry renders', async () => {
    await openEntry('火锅');
    await expectText(/hot ?pot/);
  });

  test('backgrounding stops the sound', async () => {
    await openEntry('火锅');
    await pressButton('Play audio');
    await waitFor(() =>
      expect(getLatestPlayer().release).not.toHaveBeenCalled(),
    );
    await moveToBackground();
    expect(getLatestPlayer().release).toHaveBeenCalled();
  });

  test('ScanResult renders the translation of a captured photo', async () => {
    await openTab('Camera');
    await pressButton('Take photo');
    await expectText(/beef noodles/);
  });

  test('the handwriting pad renders', async () => {
    await renderApp();
    await pressButton('Draw a character');
    await expectText('Draw a character, in any stroke order');
  });

  testOnAndroid('the back button closes the handwriting pad', async () => {
    await renderApp();
    await pressButton('Draw a character');
    await screen.findByTestId('handwriting-pad');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByTestId('handwriting-pad')).toBeNull();
  });

  test('the back of a card renders', async () => {
    await openRoute('ReviewSession');
    await pressButton('Show answer');
    await expectText('Good');
  });

  test('a confirmation sheet renders', async () => {
    await openRoute('Settings');
    await pressButton('Delete account');
    await expectText('Delete your account?');
    await pressButton('Cancel');
  });
});

describe('an expired trial', () => {
  beforeAll(() => signIn('expired'));

  test('Paywall renders', async () => {
    await openRoute('Paywall');
    await expectText(/47[.,]88/);
  });
});

describe('a new user', () => {
  test('search works offline after the first-run setup', async () => {
    await signIn('new');
    await renderApp();
    await pressButton('Continue');
    await expectText('Set your pace');
    await pressButton(/free trial/);
    await pressButton(/^Download/);
    await expectText(/^Installed/);

    disconnectNetwork();
    await pressButton('Start looking up words');
    await typeText('Search the dictionary', 'huoguo');
    await expectText('火锅');
  });
});
