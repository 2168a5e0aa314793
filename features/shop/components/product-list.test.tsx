import { render, screen } from '@testing-library/react-native';
import { sessions } from '@/features/account/stores/sessions';
import { keepSummary } from '@/features/account/stores/wallets';
import { ProductList } from './product-list';

jest.mock('@/services/api/client', () => ({}));

test('with no store, the Shop says so and sells nothing', async () => {
  sessions.use.setState({ current: { accountId: 'ann', token: 'ann' } });
  await keepSummary('ann', { balance: 3, plan: null, ledger: [], recoverable: true, testPurchases: false });
  render(<ProductList />);
  expect(await screen.findByText('Buying is not available in this version of the app')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: 'Buy', disabled: true })).toHaveLength(4);
});
