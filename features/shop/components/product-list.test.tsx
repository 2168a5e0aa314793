import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { act, fireEvent, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { signOut } from '@/features/account/account-actions';
import { Ledger } from '@/features/account/components/ledger';
import { PlanRows } from '@/features/account/components/plan-rows';
import { walletOf } from '@/features/account/stores/wallets';
import { install, restart, server, setClock, settle, signInAs } from '@/test/account-phone';
import { ProductList } from './product-list';
import { RestoreRow } from './restore-row';

jest.mock('@/services/api/client');
jest.mock('@/services/api/browser-sign-in', () => ({}));

const YEARLY = { kind: 'yearly', status: 'active', periodEnd: '2031-01-10T12:00:00.000Z' };
const MONTHLY = { kind: 'monthly', status: 'active', periodEnd: '2031-02-10T12:00:00.000Z' };

const show = (screenPart) => renderAsync(<OverlayProvider>{screenPart}</OverlayProvider>);
const card = (name) => within(screen.getByLabelText(name));
const buyButton = (name) => card(name).getByRole('button', { name: 'Buy' });
const salesOf = (accountId) => [...server.accountOf(accountId).sales.values()];

async function signInWith(summary) {
  server.accountOf('ann').summary = summary;
  await signInAs('ann');
}

async function buy(name, answer = 'Confirm purchase') {
  await act(async () => void fireEvent.press(buyButton(name)));
  await fireEventAsync.press(await screen.findByRole('button', { name: answer }));
  await act(settle);
}

beforeEach(async () => {
  setClock('2030-01-10T12:00:00Z');
  await install();
});
afterEach(() => jest.useRealTimers());

describe('the Shop', () => {
  test('with no store, says so and sells nothing', async () => {
    await signInWith({ testPurchases: false });
    await show(<ProductList />);
    expect(screen.getByText('Buying is not available in this version of the app')).toBeTruthy();
    expect(screen.getAllByRole('button', { name: 'Buy', disabled: true })).toHaveLength(4);
  });

  test('shows a guest every price, or why it cannot', async () => {
    await show(<ProductList />);
    expect(await screen.findAllByText('Free in this test store')).toHaveLength(4);
    server.network = 'down';
    await show(<ProductList />);
    expect(await screen.findByText('Go online to see prices')).toBeTruthy();
  });

  test('sells neither the plan that runs nor the one that is queued', async () => {
    await signInWith({ plan: YEARLY, queuedPlans: [MONTHLY] });
    await show(<ProductList />);
    expect(card('Yearly plan').getByText('Active until 10 Jan 2031')).toBeTruthy();
    expect(card('Monthly plan').getByText('Starts on 10 Jan 2031')).toBeTruthy();
    for (const name of ['Yearly plan', 'Monthly plan']) expect(buyButton(name)).toBeDisabled();
    expect(buyButton('Top-up')).toBeEnabled();
  });
});

describe('a purchase', () => {
  beforeEach(async () => {
    await signInAs('ann');
    await show(<ProductList />);
  });

  test.each(['Cancel', 'Decline payment'])('answered with %s changes nothing', async (answer) => {
    await buy('Monthly plan', answer);
    expect([salesOf('ann'), walletOf('ann').pendingSales]).toEqual([[], []]);
  });

  test('made offline goes to its own account, across a sign-out and a restart', async () => {
    server.network = 'down';
    await buy('Yearly plan');
    expect(card('Yearly plan').getByText(/will be added when you are online/)).toBeTruthy();
    expect(buyButton('Yearly plan')).toBeDisabled();
    await screen.unmountAsync();
    await signOut();
    await restart();
    server.network = 'up';
    await signInAs('bob');
    await show(<RestoreRow />);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Restore purchases' }));
    expect([salesOf('ann'), salesOf('bob')]).toEqual([['yearly'], []]);
  });

  test('after a lost reply is a second purchase', async () => {
    server.network = 'deaf';
    await buy('7-day pass');
    server.network = 'up';
    await buy('7-day pass');
    expect([salesOf('ann'), walletOf('ann').pendingSales]).toEqual([['pass7', 'pass7'], []]);
  });

  test('that the server refuses is not kept', async () => {
    await act(() => signInWith({ plan: MONTHLY }));
    await buy('Top-up');
    expect([salesOf('ann'), walletOf('ann').pendingSales]).toEqual([[], []]);
  });
});

describe('Account', () => {
  const texts = () => screen.getAllByText(/./).map(({ children }) => children.join(''));

  test.each([
    [
      '2030-01-11',
      [
        '7-day pass',
        'Active. Ends on 17 Jan 2030',
        'Yearly plan',
        'Active until 10 Jan 2031',
        'Monthly plan',
        'Starts on 10 Jan 2031',
      ],
    ],
    ['2031-01-11', ['Monthly plan', 'Active. Renews on 10 Feb 2031']],
    ['2031-02-11', ['Monthly plan', 'Ended on 10 Feb 2031']],
  ])('on %s, with no word since, shows what runs and what follows', async (day, expected) => {
    await signInWith({ passEnd: '2030-01-17T12:00:00.000Z', plan: YEARLY, queuedPlans: [MONTHLY] });
    setClock(day);
    await show(<PlanRows />);
    expect(texts()).toEqual(expected);
  });

  test('says when the ledger goes on past what it shows', async () => {
    server.accountOf('ann').spent.push('a', 'b');
    await signInWith({ olderLineCount: 30 });
    await show(<Ledger />);
    expect(screen.getByText(/latest 2 lines of 32/)).toBeTruthy();
  });
});
