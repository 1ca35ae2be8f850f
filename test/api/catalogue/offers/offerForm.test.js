import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { readFormFields } from '../../../support/formFields.js';
import { createHob } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { setUpOffers } from './setUpOffers.js';

const IMAGE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

const shop = setUpShop();
const offers = setUpOffers(shop);
const { createOffer, readPage, listLiveOffers } = offers;

const submitOffer = (pageHtml, path, changes) =>
  offers.staff.postMultipart(path, { ...readFormFields(pageHtml, path), ...changes });

test.each([
  ['2027-05-31T22:59:59Z', 0],
  ['2027-05-31T23:00:00Z', 1],
  ['2027-06-30T22:59:59Z', 1],
  ['2027-06-30T23:00:00Z', 0],
])('at %s the inbox lists %i offers, by UK days', async (time, expectedCount) => {
  await createOffer();
  shop.clock.setTime(time);
  expect(await listLiveOffers()).toHaveLength(expectedCount);
});

test('an image is kept through refusals and later edits, until it is removed', async () => {
  const path = `/staff/offers/${randomUUID()}`;
  const dateRefusal = await submitOffer(await readPage(path), path, {
    ...offers.fields,
    endDate: '2027-05-01',
  })
    .attach('file', IMAGE, 'offer.png')
    .expect(400, /before the first day/);
  const skuRefusal = await submitOffer(dateRefusal.text, path, {
    endDate: '2027-06-30',
    productSku: 'NOPE',
  }).expect(400, /No product has the SKU/);
  await submitOffer(skuRefusal.text, path, { productSku: offers.fields.productSku }).expect(303);
  await submitOffer(await readPage(path), path, { title: 'Edited' }).expect(303);
  expect(await listLiveOffers()).toMatchObject([
    { title: 'Edited', body: offers.fields.body, imageUrl: expect.stringMatching(/^\/media\//) },
  ]);

  await submitOffer(await readPage(path), path, { removeImage: 'on' }).expect(303);
  expect(await listLiveOffers()).toMatchObject([{ imageUrl: null }]);
});

test('a line break counts as one character of the text', async () => {
  await createOffer({ body: `${'a'.repeat(298)}\r\nb` });
  expect(await listLiveOffers()).toMatchObject([{ body: `${'a'.repeat(298)}\nb` }]);
});

test("a product's or variant's SKU matches in any case", async () => {
  const hob = await createHob(shop);
  const [variant] = hob.variants;
  for (const { sku } of [hob, variant]) await createOffer({ productSku: sku.toLowerCase() });
  expect(await listLiveOffers()).toMatchObject([{ productId: variant.id }, { productId: hob.id }]);
});

test('the newest offer is first, for customers and staff', async () => {
  await createOffer({ title: 'Earlier' });
  await createOffer({ title: 'Later', endDate: '2027-06-20' });
  expect(await listLiveOffers()).toMatchObject([{ title: 'Later' }, { title: 'Earlier' }]);
  expect(await readPage('/staff/offers')).toMatch(/Later.*Earlier/s);
});

test.each(['2027-06-01', '2027-06-20'])(
  'an offer from %s is ended, and only a new date restarts it',
  async (startDate) => {
    const { path } = await createOffer({ startDate });
    await offers.staff.submitForm(await readPage(path), `${path}/end`).expect(303);
    await offers.staff.post(`${path}/end`).expect(409, /had already ended/);
    await submitOffer(await readPage(path), path, { title: 'Edited' }).expect(303);
    expect(await listLiveOffers()).toEqual([]);

    await submitOffer(await readPage(path), path, { endDate: '2027-06-11' }).expect(303);
    expect(await listLiveOffers()).toHaveLength(1);
  },
);

test('a stale page can neither save, send nor end the offer', async () => {
  const { path } = await createOffer();
  const pageHtml = await readPage(path);
  await submitOffer(pageHtml, path, { title: 'Corrected', endDate: '2027-06-20' }).expect(303);

  const { text } = await submitOffer(pageHtml, path, { body: 'Typed text' }).expect(409);
  expect(text).toMatch(/What is saved now.*Corrected.*20 Jun 2027.*Typed text/s);
  const { expectedVersion } = readFormFields(pageHtml, path);
  for (const action of ['push', 'end']) {
    await offers.staff.post(`${path}/${action}`, { expectedVersion }).expect(409, /has changed since/);
  }
  expect(await listLiveOffers()).toMatchObject([{ title: 'Corrected', body: offers.fields.body }]);
});

test.each([
  [{}, 'On sale to the last day'],
  [{ startsOn: '2027-06-10', endsOn: '2027-06-30' }, 'On sale to the last day'],
  [{ startsOn: '2027-06-15', endsOn: '2027-06-16' }, 'On sale on some days only'],
  [{ endsOn: '2027-06-29' }, 'On sale on some days only'],
  [{ endsOn: '2027-06-09' }, 'No sale on these dates'],
  [{ startsOn: '2027-07-01' }, 'No sale on these dates'],
])(
  'with a sale of %j, offers of a variant, its family and its category say "%s"',
  async (dates, expectedText) => {
    const hob = await createHob(shop, {
      sku: 'SALE-HOB',
      lpg: { sale: { priceExVatPence: 199_900, ...dates } },
    });
    for (const target of [
      { productSku: 'SALE-HOB-P' },
      { productSku: hob.sku },
      { productSku: '', categoryId: hob.categoryId },
    ]) {
      expect(await readPage((await createOffer(target)).path)).toContain(expectedText);
    }
    expect(await readPage((await createOffer({ productSku: 'SALE-HOB-N' })).path)).toContain('No sale');
  },
);
