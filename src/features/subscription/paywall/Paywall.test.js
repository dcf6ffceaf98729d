import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderInStack} from '../../../../test/jest/renderInStack.js';
import {stubApi} from '../../../../test/jest/stubApi.js';
import {
  createEntitlement,
  createFakeBilling,
  recheckSubscription,
  signInWithEntitlement,
} from '../../../../test/jest/subscriptionFixtures.js';
import {useNetwork} from '../../../services/network.js';
import {Gate} from '../Gate.js';

const EXPIRED = createEntitlement({status: 'expired', daysLeft: -1});
const ACTIVE = createEntitlement({
  status: 'active',
  plan: 'annual',
  daysLeft: 365,
});

const renderPaywall = async billing => {
  await signInWithEntitlement(EXPIRED, billing);
  await renderInStack(
    <Gate feature="review">
      <Text>Gated content</Text>
    </Gate>,
  );
};

const findButton = name => screen.findByRole('button', {name});
const pressButton = async name => fireEventAsync.press(await findButton(name));
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const stubAcceptedReceipt = () =>
  stubApi({'/me/receipts': () => ({data: ACTIVE})});

describe('plans', () => {
  test('the annual saving is computed from the store prices', async () => {
    await renderPaywall();
    await expectText('Save 40%');
  });

  test('a failed getPlans() call can be retried', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('Timeout'));
    await renderPaywall(billing);
    await pressButton('Try again');
    await expectText('Subscribe for $72.00 a year');
  });

  test('billing=null shows that purchases are unavailable', async () => {
    await renderPaywall(null);
    await expectText(/Purchases are unavailable/);
  });
});

describe('purchase', () => {
  test.each([
    ['cancelled', async () => ({outcome: 'cancelled'}), /Purchase cancelled/],
    ['declined', async () => ({outcome: 'declined'}), /payment was declined/],
    ['failed', () => Promise.reject(new Error('Timeout')), /reach the store/],
  ])(
    'a %s purchase shows its own notice',
    async (_, purchase, expectedText) => {
      await renderPaywall(createFakeBilling({purchase}));
      await pressButton(/^Subscribe for/);
      await expectText(expectedText);
      expect(await findButton(/^Subscribe for/)).toBeEnabled();
    },
  );

  test('the button is disabled offline', async () => {
    await renderPaywall();
    const subscribeButton = await findButton(/^Subscribe for/);
    act(() => useNetwork.setState({online: false}));
    await expectText(/You're offline/);
    expect(subscribeButton).toBeDisabled();
  });

  test('a double tap starts one purchase', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'purchase');
    await renderPaywall(billing);
    stubAcceptedReceipt();
    const subscribeButton = await findButton(/^Subscribe for/);
    act(() => {
      fireEvent.press(subscribeButton);
      fireEvent.press(subscribeButton);
    });
    await expectText('Gated content');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('a receipt is kept until the server confirms it', async () => {
    await renderPaywall();
    await pressButton(/^Subscribe for/);
    await expectText(/Your payment is safe/);

    const api = stubAcceptedReceipt();
    await recheckSubscription();
    await recheckSubscription();
    await expectText('Gated content');
    expect(api.getRequestBodies('/me/receipts')).toEqual([
      {receipt: 'receipt'},
    ]);
  });

  test('a pending purchase that the store rejects can be retried', async () => {
    await renderPaywall(
      createFakeBilling({purchase: async () => ({outcome: 'pending'})}),
    );
    await pressButton(/^Subscribe for/);
    await expectText(/waiting for approval/);
    await recheckSubscription();
    expect(await findButton(/^Subscribe for/)).toBeEnabled();
  });
});

describe('restore', () => {
  test('reports a store account with no purchase', async () => {
    await renderPaywall();
    await pressButton('Restore purchase');
    await expectText(/Nothing to restore/);
  });

  test('reports a purchase that belongs to another account', async () => {
    await renderPaywall(createFakeBilling({restore: async () => ['receipt']}));
    stubApi({
      '/me/receipts': () => ({status: 409, data: {code: 'other_account'}}),
    });
    await pressButton('Restore purchase');
    await expectText(/belongs to another Cidou account/);
  });
});
