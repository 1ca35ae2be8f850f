import { TEST_ADDRESS } from '../../support/factories.js';
import { readStockLevel } from '../../support/goods.js';
import { LEEDS_COLLECTION, listOrderEmails, placeTestOrder } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

test('staff move the delivery to a working day, and the customer is told', async () => {
  shop.clock.setTime('2027-12-13T09:00:00Z');
  const { order, staffPath, getOrder } = await placeTestOrder(shop);
  const postDate = (deliveryDate) => staff.post(`${staffPath}/delivery-date`, { deliveryDate });
  for (const date of ['2027-12-13', '2027-12-18', '2027-12-27', '2029-01-09']) {
    await postDate(date).expect(422, /Choose a working day/);
  }
  await postDate('2027-02-30').expect(400);
  await postDate('2027-12-21').expect(303);
  await postDate('2027-12-21').expect(422, /nothing was changed/);

  expect((await getOrder()).estimatedArrivalDate).toBe('2027-12-21');
  expect(await listOrderEmails(shop, order, 'has a new delivery day')).toMatchObject([
    { text: expect.stringContaining('Tuesday 21 December') },
  ]);
  await advanceOrder(staff, order, ['dispatched']);
  await postDate('2027-12-22').expect(409);
});

test('staff change the address only where the charge and the VAT stay the same', async () => {
  const { customer, order, staffPath, getOrder } = await placeTestOrder(shop);
  const postAddress = (postcode) =>
    staff.post(`${staffPath}/delivery-address`, {
      ...TEST_ADDRESS,
      line1: '9 Fossgate',
      town: 'York',
      postcode,
    });
  await postAddress('IV2 3AA').expect(422, /different charge[^]*value="9 Fossgate"/);
  await postAddress('JE2 3AB').expect(422, /VAT is different/);
  await postAddress('York').expect(400, /full UK postcode/);
  await postAddress('yo19ta').expect(303);
  await postAddress('YO1 9TA').expect(422, /nothing was changed/);

  expect(await getOrder()).toMatchObject({ totals: order.totals, deliveryAddress: { postcode: 'YO1 9TA' } });
  expect((await customer.get('/addresses')).body.items).toMatchObject([TEST_ADDRESS]);
  expect(await listOrderEmails(shop, order, 'has new delivery details')).toMatchObject([
    { text: expect.stringContaining('9 Fossgate, York, YO1 9TA') },
  ]);
});

test('tracking goes out with the dispatch, and can be corrected after delivery', async () => {
  const { order, staffPath, getOrder } = await placeTestOrder(shop);
  const tracking = { carrier: 'Palletways', trackingUrl: 'https://carrier.example/4471' };
  await staff.post(`${staffPath}/status`, { status: 'dispatched', ...tracking }).expect(303);
  await advanceOrder(staff, order, ['completed']);
  const postLink = (trackingUrl) => staff.post(`${staffPath}/tracking`, { ...tracking, trackingUrl });
  for (const url of [
    'javascript:alert(1)',
    'ftp://carrier.example/1',
    '4471',
    'https://carrier.example/a b',
  ]) {
    await postLink(url).expect(400, /starting with https/);
  }
  await postLink(' https://carrier.example/4477 ').expect(303);

  expect((await getOrder()).tracking).toEqual({ carrier: 'Palletways', url: 'https://carrier.example/4477' });
  const [dispatchEmail] = await listOrderEmails(shop, order, 'is on its way');
  const [trackingEmail] = await listOrderEmails(shop, order, 'has new tracking details');
  expect(dispatchEmail.text).toContain('Carrier: Palletways\nTrack it: https://carrier.example/4471');
  expect(trackingEmail.text).toContain('https://carrier.example/4477');
});

test('a collection has no address or tracking to change', async () => {
  const { staffPath } = await placeTestOrder(shop, { checkout: LEEDS_COLLECTION });
  await staff.post(`${staffPath}/delivery-address`, TEST_ADDRESS).expect(409);
  await staff.post(`${staffPath}/tracking`, { carrier: 'DPD' }).expect(409);
});

test.each([
  ['is refunded', []],
  ['was already refunded', ['1200']],
])('a delivery that is closed as lost %s, and is not restocked', async (description, refundAmounts) => {
  const { product, order, staffPath, getOrder } = await placeTestOrder(shop);
  const reason = 'The carrier lost the pallet.';
  await staff.post(`${staffPath}/loss`, { reason }).expect(409);
  await advanceOrder(staff, order, ['dispatched']);
  for (const amount of refundAmounts) {
    await staff.post(`${staffPath}/refunds`, { lineId: 'order', amount, reason }).expect(303);
  }
  await staff.post(`${staffPath}/loss`, { reason }).expect(303);

  expect(await listOrderEmails(shop, order, 'was lost in transit')).toHaveLength(1);
  expect(await getOrder()).toMatchObject({
    status: 'cancelled',
    isLost: true,
    refunds: [{ amountPence: 120_000 }],
  });
  expect(await readStockLevel(shop, product.sku)).toEqual({ onHand: 49, reserved: 0 });
  await staff.get(staffPath).expect(200, /Lost in transit/);
});
