/** What an order records, as the API, the emails, the invoice and the back office show it. */
import { listOrderEmails, placeHobOrder } from '../../support/orders.js';
import { addCard } from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
let purchase;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  purchase = await placeHobOrder(shop, {
    customer: { address: { name: 'Nell’s café', instructions: 'Ring the side bell', gasType: 'natural' } },
    checkout: { paymentMethod: 'card', customerReference: 'Refit 27' },
  });
  const { customer, order } = purchase;
  const card = await addCard(customer);
  await customer.patch(`/cards/${card.id}`, { nickname: 'Company card' }).expect(200);
  await customer.post(`/orders/${order.id}/pay`, { cardId: card.id }).expect(200);
});

test('the confirmation names the card, site, reference, choices and components, and has the invoice', async () => {
  const [{ text, attachments }] = await listOrderEmails(shop, purchase.order, 'is confirmed');
  const [invoice] = (await purchase.getOrder()).invoices;
  expect(text).toMatch(/Paid with: Company card.*4242/);
  expect(text).toContain('deliver it to Nell’s café, 1 Test Street');
  expect(text).toContain('Your reference: Refit 27');
  expect(text).toContain(
    `Fitting: Two hoses, 1 m\n    Fitting: Leak test, signed\n    Includes 6 × Gas hose (${purchase.hose.sku})`,
  );
  expect(attachments).toMatchObject([{ filename: `${invoice.number}.pdf` }]);
});

test("the invoice has the card's digits without its nickname, the reference and the components", async () => {
  const [invoice] = (await purchase.getOrder()).invoices;
  const text = await readPdfText(purchase.customer.get(invoice.url));
  expect(text).toContain('Paid by Visa ending 4242');
  expect(text).toContain('Your reference Refit 27');
  expect(text).toContain(`Includes 6 × Gas hose (${purchase.hose.sku})`);
  expect(text).not.toContain('Company card');
});

test('the customer finds the order by card, site, reference and component', async () => {
  const countMatches = async (q) => (await purchase.customer.get('/orders', { q })).body.items.length;
  for (const q of ['company card', '4242', "nell's", 'nells café', 'refit 27', purchase.hose.sku]) {
    expect([q, await countMatches(q)]).toEqual([q, 1]);
  }
  expect(await countMatches('personal card')).toBe(0);
});

test('the picking list has the agreed notes, the instructions and the accepted mismatch', async () => {
  await shop.context.pool.query('UPDATE orders SET picking_notes = $1', [['First floor, two-man lift']]);
  const { text } = await staff.get(purchase.staffPath).expect(200);
  expect(text).toMatch(/From the quote.*First floor, two-man lift/);
  expect(text).toMatch(/Delivery instructions<\/dt>.*Ring the side bell/);
  expect(text).toMatch(new RegExp(`Kitchen mismatch.*${purchase.hob.sku}-P: [^<]*natural gas`));
});

test("the customer and staff get a line's sheet for the fitter", async () => {
  const path = `/orders/${purchase.order.id}/lines/0/fitter-sheet`;
  expect(await readPdfText(purchase.customer.get(path))).toContain(`Order ${purchase.order.number}`);
  expect(await readPdfText(staff.get(`/staff${path}`))).toContain(`${purchase.hob.sku}-P`);
  await staff.get(purchase.staffPath).expect(200, new RegExp(path));
});

test("a line's warranty runs from the UK day of delivery", async () => {
  const listWarrantyEnds = async () => (await purchase.getOrder()).lines.map((line) => line.warrantyEndsOn);
  await advanceOrder(staff, purchase.order, ['dispatched']);
  expect(await listWarrantyEnds()).toEqual([null, null]);
  shop.clock.setTime('2026-06-30T23:30:00Z');
  await advanceOrder(staff, purchase.order, ['completed']);
  shop.clock.resetTime();
  expect(await listWarrantyEnds()).toEqual(['2028-07-01', null]);
});
