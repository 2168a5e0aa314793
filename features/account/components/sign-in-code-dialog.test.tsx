import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { signInThroughBrowser } from '@/services/api/browser-sign-in';
import { install, server, settle } from '@/test/account-phone';
import { PLAIN_SUMMARY } from '@/test/credits-stand-in';
import { signIn } from '../account-actions';
import { SignInCodeDialog } from './sign-in-code-dialog';

jest.mock('@/services/api/client');
jest.mock('@/services/api/browser-sign-in', () => ({ signInThroughBrowser: jest.fn() }));

const CODE = 'AAAA-BBBB-CCCC-DDDD-EEEE-7K01';
const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const confirmedCode = () => server.accountOf('ann').confirmedCode;

async function signInByCode({ recoverable }) {
  await install();
  const account = { ...PLAIN_SUMMARY, recoverable };
  signInThroughBrowser.mockResolvedValue({ accountId: 'ann', token: 'ann', nextSignInCode: CODE, account });
  await signIn();
  await settle();
  await renderAsync(
    <OverlayProvider>
      <SignInCodeDialog />
    </OverlayProvider>,
  );
}

async function typeEnding(typed) {
  await fireEventAsync.changeText(screen.getByLabelText('Last 4 characters of the new code'), typed);
  await press('Replace the old code');
}

test("a new account's first code is confirmed with a tap", async () => {
  await signInByCode({ recoverable: false });
  await press('I have saved it');
  expect(confirmedCode()).toBe(CODE);
});

test('a later code says that it replaces the old one, which ends only when its ending is typed', async () => {
  await signInByCode({ recoverable: true });
  expect(screen.getByText(/is new, and replaces/)).toBeTruthy();
  await press('I have saved it');
  expect(screen.queryByText(CODE)).toBeNull();
  await typeEnding('EEEE');
  expect(screen.getByText(/not how the new code ends/)).toBeTruthy();
  expect(confirmedCode()).toBeUndefined();
  await typeEnding(' 7kol');
  expect(confirmedCode()).toBe(CODE);
});

test('when the reply is lost, the user is told to keep the new code', async () => {
  await signInByCode({ recoverable: true });
  await press('I have saved it');
  server.network = 'deaf';
  await typeEnding('7K01');
  expect(screen.getByText(/Keep the new code/)).toBeTruthy();
});
