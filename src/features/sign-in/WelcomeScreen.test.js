import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createSession,
  installFakeDevice,
} from '../../../test/jest/fakeDevice.js';
import {renderInStack} from '../../../test/jest/renderInStack.js';
import {stubApi} from '../../../test/jest/stubApi.js';
import {useSession} from '../../store/session.js';
import {WelcomeScreen} from './WelcomeScreen.js';

const PHONE = '+14155550100';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const renderWelcome = async handlers => {
  const api = stubApi({
    '/auth/methods': () => ({data: {phone: true, email: true}}),
    '/auth/phone/start': () => ({data: {expiresIn: 600}}),
    ...handlers,
  });
  await renderInStack(<WelcomeScreen />);
  return api;
};

const requestCode = async () => {
  await fillField('Phone number', PHONE);
  await pressButton('Send code');
};

beforeEach(installFakeDevice);

test('a number without a country code shows an error that asks for one', async () => {
  await renderWelcome();
  await fillField('Phone number', '415-555-0100');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/country code/);
});

test('a server without SMS offers e-mail only', async () => {
  await renderWelcome({
    '/auth/methods': () => ({data: {phone: false, email: true}}),
  });
  await screen.findByLabelText('E-mail address');
  expect(screen.queryByText('Phone')).toBeNull();
});

test('a double tap requests one code', async () => {
  const api = await renderWelcome();
  await fillField('Phone number', PHONE);
  const sendButton = screen.getByRole('button', {name: 'Send code'});
  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await screen.findByLabelText('Six-digit code');
  expect(api.getRequestBodies('/auth/phone/start')).toEqual([{phone: PHONE}]);
});

test('"Change number" returns to the number that was entered', async () => {
  await renderWelcome();
  await requestCode();
  await pressButton('Change number');
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(
    PHONE,
  );
});

test('the code field accepts one-time-code autofill', async () => {
  await renderWelcome();
  await requestCode();
  expect(await screen.findByLabelText('Six-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
});

test('a rejected code is cleared from the field', async () => {
  await renderWelcome({
    '/auth/phone/verify': () => ({status: 401, data: {message: 'Wrong code.'}}),
  });
  await requestCode();
  await fillField('Six-digit code', '123456');
  await screen.findByText('Wrong code.');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code can be submitted again after a network error', async () => {
  await renderWelcome();
  await requestCode();
  await fillField('Six-digit code', '123456');
  await screen.findByText(/Can't reach Cidou/);

  const api = stubApi({
    '/auth/phone/verify': () => ({data: createSession('user')}),
  });
  await pressButton('Sign in');
  await waitFor(() => expect(useSession.getState().user).not.toBeNull());
  expect(api.getRequestBodies('/auth/phone/verify')).toEqual([
    {phone: PHONE, code: '123456'},
  ]);
});
