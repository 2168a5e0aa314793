import { Unreachable } from '../api/errors';
import { createLocalBilling } from './local-billing';

function storeAnswering(answer) {
  const [record, changed] = [jest.fn(), jest.fn()];
  const billing = createLocalBilling({ openSheet: async () => answer, record });
  billing.onEntitlementChanged(changed);
  return { billing, record, changed };
}

test.each(['cancelled', 'declined'])('a %s purchase changes nothing', async (answer) => {
  const { billing, record, changed } = storeAnswering(answer);
  expect(await billing.purchase('monthly')).toBe(answer);
  await billing.restore();
  expect([record.mock.calls, changed.mock.calls]).toEqual([[], []]);
});

test('a sale whose reply was lost is restored under the same id', async () => {
  const { billing, record, changed } = storeAnswering('purchased');
  record.mockRejectedValueOnce(new Unreachable());
  await expect(billing.purchase('pass7')).rejects.toThrow('could not be reached');
  await billing.restore();
  await billing.purchase('pass7');
  const [lost, restored, next] = record.mock.calls.map(([{ purchaseId }]) => purchaseId);
  expect(restored).toBe(lost);
  expect(next).not.toBe(lost);
  expect(changed).toHaveBeenCalledTimes(2);
});
