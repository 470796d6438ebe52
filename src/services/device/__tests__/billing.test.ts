import { unavailableBilling } from '@/src/services/device/billing';

test('offers no plans', async () => {
  expect(await unavailableBilling.getPlans()).toEqual([]);
});

test('reports no entitlement', async () => {
  expect(await unavailableBilling.getEntitlement()).toEqual({ pro: false, expiresAt: null });
});

test('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('yearly')).rejects.toThrow('unavailable');
});

test('rejects a restore', async () => {
  await expect(unavailableBilling.restore()).rejects.toThrow('unavailable');
});
