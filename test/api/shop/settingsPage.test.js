import { seedSettings } from '../../../dev/demo/seedSettings.js';
import { settingsSchema } from '../../../server/shop/settings/settingsSchema.js';
import { settingsForms } from '../../../server/staff/settings/forms/settingsForms.js';
import { importSettings } from '../../../server/staff/settings/importSettings.js';
import { runScript } from '../../support/commands.js';
import { createProduct } from '../../support/factories.js';
import { readFormFields } from '../../support/formFields.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const TARIFF = { chargePence: 750, transitDays: 1 };
const SETTINGS = {
  faqItems: [
    { topic: 'Delivery', question: 'Upstairs?\nOr not?', answer: 'No.\r\n\r\nKerbside <only> & "level".' },
    { topic: 'Payment', question: 'Cheques?', answer: 'No.' },
  ],
  delivery: {
    nonWorkingDates: ['2027-12-29'],
    zones: [
      { name: 'Mainland', postcodes: [], freeFromPence: null, parcel: TARIFF, pallet: TARIFF },
      { name: 'Islands', postcodes: ['HS', 'PA20-80'], parcel: TARIFF, pallet: null },
    ],
  },
  leaseRates: [{ termMonths: 36, monthlyPencePerThousand: 3350 }],
  appVersions: {},
};

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));
beforeEach(async () => {
  await seedSettings(shop.context, { shouldOverwrite: true });
  await importSettings(shop.context, SETTINGS, { shouldOverwrite: true });
});

const getPath = (slug) => `/staff/settings/${slug}`;
const readPage = async (slug) => (await staff.get(getPath(slug)).expect(200)).text;
const downloadSettings = async () => (await staff.get(getPath('file')).expect(200)).body;
const getShop = async () => (await shop.guest.get('/shop')).body;

async function saveForm(slug, changes, expectedStatus = 303) {
  return (await staff.submitForm(await readPage(slug), getPath(slug), changes).expect(expectedStatus)).text;
}

test('every section of the file has a form', () => {
  expect(new Set(settingsForms.map(({ key }) => key))).toEqual(new Set(Object.keys(settingsSchema.shape)));
});

test('saving each form unedited changes nothing, and reports that', async () => {
  await importSettings(shop.context, { searchSynonyms: [['1,000 litre', 'cubic metre']] });
  const expectedSettings = await downloadSettings();
  for (const { slug } of settingsForms) {
    await saveForm(slug);
    expect(await readPage(slug)).toContain('No changes');
  }
  expect(await downloadSettings()).toEqual(expectedSettings);
});

test('rows are added and removed, and text keeps its line breaks and symbols', async () => {
  await saveForm('faqs', {
    'faqItems.0.remove': 'on',
    'faqItems.2.topic': 'Gas',
    'faqItems.2.question': '<b>LPG</b> & “natural”?',
    'faqItems.2.answer': 'Both.\r\n\r\n  £0 extra.',
  });
  expect(await readPage('faqs')).toContain('FAQs saved.');
  expect((await getShop()).faqItems).toEqual([
    { id: 'faq-2', ...SETTINGS.faqItems[1] },
    {
      id: expect.any(String),
      topic: 'Gas',
      question: '<b>LPG</b> & “natural”?',
      answer: 'Both.\n\n  £0 extra.',
    },
  ]);
});

test('delivery is entered in pounds, and an open closures form does not undo it', async () => {
  const closuresPage = await readPage('closures');
  await saveForm('delivery', {
    'delivery.zones.0.freeFromPence': '£1,000',
    'delivery.zones.0.parcel.chargePence': '0',
    'delivery.zones.0.pallet.chargePence': '',
    'delivery.zones.0.pallet.transitDays': '',
    'delivery.zones.1.postcodes': 'hs; pa 20–80\r\nN W',
    'delivery.zones.1.parcel.chargePence': '19.9',
  });
  await staff
    .submitForm(closuresPage, getPath('closures'), { 'delivery.nonWorkingDates.2': '2027-12-30' })
    .expect(303);
  expect((await getShop()).delivery).toMatchObject({
    nonWorkingDates: ['2027-12-29', '2027-12-30'],
    zones: [
      { freeFromPence: 100_000, parcel: { chargePence: 0 }, pallet: null },
      { postcodes: ['HS', 'PA20-80', 'N', 'W'], parcel: { chargePence: 1990 } },
    ],
  });
});

test.each([
  ['contact', 'contact.phone', '12', 'Must be a phone number'],
  ['contact', 'contact.openingHours', '', 'Fill this in.'],
  ['depots', 'depots.1.lng', '53.9', 'Must be at most 2'],
  ['delivery', 'delivery.maxParcelWeightKg', '', 'Fill this in.'],
  ['delivery', 'delivery.zones.1.parcel.chargePence', '7,50', 'Must be an amount in pounds'],
  ['delivery', 'delivery.zones.1.parcel.transitDays', '', 'Fill this in.'],
  ['delivery', 'delivery.zones.1.postcodes', 'HS, PA80-20', 'Must be a postcode area'],
  ['delivery', 'delivery.zones.1.postcodes', '', 'repeated from Zone 1, Postcodes'],
  ['lease-rates', 'leaseRates.0.monthlyPencePerThousand', '3350', 'up to £200'],
  ['app-versions', 'appVersions.ios.minimumVersion', '2', 'Must be a version'],
])('%s refuses %s = %j beside the field, and keeps it', async (slug, name, text, expectedMessage) => {
  const expectedSettings = await downloadSettings();
  const pageHtml = await saveForm(slug, { [name]: text }, 400);
  const [fieldHtml] = pageHtml.split(` name="${name}"`)[1].split('</div>');
  expect(fieldHtml).toContain(expectedMessage);
  expect(readFormFields(pageHtml, getPath(slug))[name]).toBe(text);
  expect(await downloadSettings()).toEqual(expectedSettings);
});

test('an error after a removed row marks its own field, and correcting it completes both changes', async () => {
  const pageHtml = await saveForm('faqs', { 'faqItems.0.remove': 'on', 'faqItems.1.answer': '' }, 400);
  expect(pageHtml).toContain('FAQ 2, Answer: Fill this in.');
  await staff.submitForm(pageHtml, getPath('faqs'), { 'faqItems.1.answer': 'Yes.' }).expect(303);
  expect((await getShop()).faqItems).toMatchObject([{ question: 'Cheques?', answer: 'Yes.' }]);
});

test("a depot's hours are changed, and one with stock is not removed", async () => {
  const [depot] = (await downloadSettings()).depots;
  const { sku } = await createProduct(shop, { depotStock: { [depot.id]: 1 } });
  expect(await saveForm('depots', { 'depots.0.remove': 'on' }, 400)).toContain(`it has stock of ${sku}`);
  await saveForm('depots', { 'depots.0.openingHours': 'Weekdays, 7 to 3\r\n\r\nSaturday, 9 to 12\r\n' });
  const { items } = (await shop.guest.get('/depots')).body;
  expect(items[0]).toEqual({ ...depot, openingHours: ['Weekdays, 7 to 3', 'Saturday, 9 to 12'] });
});

test.each([
  ['a colleague', (phone) => saveForm('contact', { 'contact.phone': phone })],
  [
    'a file',
    async (phone) => importSettings(shop.context, { contact: { ...(await getShop()).contact, phone } }),
  ],
])('a form opened before a change by %s is refused, and shows both versions', async (_, changePhone) => {
  const path = getPath('contact');
  const pageHtml = await readPage('contact');
  await changePhone('0113 496 0999');
  const { text } = await staff
    .submitForm(pageHtml, path, { 'contact.email': 'new@example.test' })
    .expect(409);
  expect(text).toMatch(/What is saved now.*0113 496 0999.*value="new@example\.test"/s);
  expect((await getShop()).contact.phone).toBe('0113 496 0999');

  await staff.submitForm(text, path).expect(303);
  expect((await getShop()).contact.email).toBe('new@example.test');
});

test('a form submitted twice adds its row once', async () => {
  const pageHtml = await readPage('faqs');
  const changes = { 'faqItems.2.topic': 'Gas', 'faqItems.2.question': 'LPG?', 'faqItems.2.answer': 'Yes.' };
  await Promise.all([1, 2].map(() => staff.submitForm(pageHtml, getPath('faqs'), changes).expect(303)));
  expect((await getShop()).faqItems).toHaveLength(3);
});

describe('a file imported after an edit on the page', () => {
  const getAnswer = async () => (await getShop()).faqItems[1]?.answer;
  beforeEach(() => saveForm('faqs', { 'faqItems.1.answer': 'Yes.' }));

  test('keeps the edit where the file is unchanged, and imports the other sections', async () => {
    await saveForm('faqs', { 'faqItems.1.topic': 'Paying' });
    const result = await importSettings(shop.context, { faqItems: SETTINGS.faqItems, leaseRates: [] });
    expect(result).toMatchObject({ sections: ['leaseRates'], keptSections: ['faqItems'] });
    expect(await getAnswer()).toBe('Yes.');
  });

  test('keeps an edit of the depots, whatever their order in the file', async () => {
    const { depots } = await downloadSettings();
    await saveForm('depots', { 'depots.0.openingHours': 'Closed' });
    expect((await importSettings(shop.context, { depots: depots.toReversed() })).keptSections).toEqual([
      'depots',
    ]);
  });

  test('is refused where both have changed, unless it overwrites', async () => {
    await expect(importSettings(shop.context, { faqItems: [] })).rejects.toThrow(
      /faqItems: would replace the changes that .+ made in the back office/,
    );
    expect(await getAnswer()).toBe('Yes.');
    await importSettings(shop.context, { faqItems: [] }, { shouldOverwrite: true });
    expect(await getAnswer()).toBeUndefined();
  });

  test('the command names a conflict, and --overwrite resolves it', async () => {
    const runImport = (...flags) =>
      runScript('settings:import', ['dev/demo/settings.json', ...flags], {
        DATABASE_URL: shop.context.config.databaseUrl,
      });
    expect(await runImport()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('faqItems: would replace'),
    });
    expect(await runImport('--overwrite')).toMatchObject({ exitCode: 0 });
    expect(await getAnswer()).not.toBe('Yes.');
  });

  test('is accepted once the downloaded file has been imported', async () => {
    expect((await importSettings(shop.context, await downloadSettings())).keptSections).toEqual([]);
    expect(await getAnswer()).toBe('Yes.');
    await importSettings(shop.context, { faqItems: [] });
    expect(await getAnswer()).toBeUndefined();
  });
});
