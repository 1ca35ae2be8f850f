import { createCustomer, TEST_ADDRESS } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

describe('settings', () => {
  test('a patch changes only its own fields, and never the public sector flag', async () => {
    const customer = await createCustomer(shop, { company: 'Café' });
    await customer.patch('/me', { kwhPricePence: 24.5, voiceId: 'voice-1', speechRate: 1.5 }).expect(200);
    const { body } = await customer.patch('/me', { voiceId: null, isPublicSector: true }).expect(200);
    expect(body).toEqual({ ...customer.user, kwhPricePence: 24.5, speechRate: 1.5 });
  });

  test.each([
    { kwhPricePence: 0.9 },
    { kwhPricePence: 200.1 },
    { speechRate: 2.1 },
    { name: '' },
    { name: 'a\0b' },
  ])('%j is refused', async (changes) => {
    const customer = await createCustomer(shop);
    await customer.patch('/me', changes).expect(400);
    await customer.get('/me').expect(200, customer.user);
  });
});

describe('addresses', () => {
  const listDefaultIds = async (customer) =>
    (await customer.get('/addresses')).body.items.filter((item) => item.isDefault).map((item) => item.id);

  test('a postcode is normalised, and an impossible one is refused', async () => {
    const customer = await createCustomer(shop, { address: { postcode: ' n1p\u00A01aa' } });
    expect(customer.address.postcode).toBe('N1P 1AA');
    await customer.post('/addresses', { ...TEST_ADDRESS, postcode: 'MA1 1AA' }).expect(400);
  });

  test('an account with addresses has exactly one default', async () => {
    const customer = await createCustomer(shop);
    const { body: second } = await customer.post('/addresses', TEST_ADDRESS).expect(201);
    expect(await listDefaultIds(customer)).toEqual([customer.address.id]);
    await customer.put(`/addresses/${second.id}`, { ...second, isDefault: true }).expect(200);
    expect(await listDefaultIds(customer)).toEqual([second.id]);
    await customer.delete(`/addresses/${second.id}`).expect(204);
    expect(await listDefaultIds(customer)).toEqual([customer.address.id]);
  });
});

test('staff grant and end public sector status, and a retry creates one request', async () => {
  const [customer, staff] = await Promise.all([createCustomer(shop), createStaffClient(shop)]);
  const details = { organisationName: '<b>Łukasz School</b>', reference: 'URN 100000' };
  const [first, retry] = await Promise.all(
    [1, 2].map(() => customer.post('/public-sector-requests', details)),
  );
  expect(retry.body.id).toBe(first.body.id);

  const path = `/staff/public-sector/${first.body.id}`;
  await staff.post(`${path}/status`, { status: 'approved' }).expect(303);
  expect((await customer.get('/me')).body).toMatchObject({
    isPublicSector: true,
    company: details.organisationName,
  });
  await staff.post(`${path}/status`, { status: 'declined' }).expect(409);
  await staff.post(`${path}/status`, { status: 'revoked' }).expect(303);
  expect((await customer.get('/me')).body.isPublicSector).toBe(false);
  expect((await staff.get(path)).text).toContain('&lt;b>Łukasz School');
});
