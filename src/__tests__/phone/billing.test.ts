import type { Spec } from '../../phone/specs/NativeBilling';

async function loadBilling(nativeModule: Partial<Spec> | null) {
  jest.resetModules();
  jest.doMock('../../phone/specs/NativeBilling', () => ({
    __esModule: true,
    default: nativeModule,
  }));
  return (await import('../../phone/billing')).billing;
}

test('Android, which has no native module, offers no plan', async () => {
  const billing = await loadBilling(null);

  expect(await billing.getStatus()).toEqual({ offers: [] });
});

test('only the plans that the store returns are offered', async () => {
  const billing = await loadBilling({
    getProducts: async () => [
      { id: 'app.linecutter.pro.monthly', displayPrice: '4,49 €' },
    ],
  });

  expect(await billing.getStatus()).toEqual({
    offers: [{ plan: 'monthly', displayPrice: '4,49 €' }],
  });
});

test.each(['canceled', 'pending'])(
  'the rejection code %s is a result, not an error',
  async code => {
    const billing = await loadBilling({
      purchaseProduct: () => Promise.reject({ code }),
    });

    expect(await billing.purchase('yearly', 'user-id')).toBe(code);
  },
);

test('any other rejection is an error', async () => {
  const billing = await loadBilling({
    purchaseProduct: () => Promise.reject({ code: 'failed' }),
  });

  await expect(billing.purchase('yearly', 'user-id')).rejects.toEqual({
    code: 'failed',
  });
});
