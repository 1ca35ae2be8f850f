import { importSettings } from '../../../server/staff/settings/importSettings.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

test('a guest reads the policy as text, with the seller and the way to delete an account', async () => {
  const privacyPolicy = [{ title: 'What we <b>collect</b>', body: 'Your name.\n\nYour orders.' }];
  await importSettings(shop.context, { privacyPolicy });
  const { text } = await shop.guest.get('/privacy').expect(200).expect('Content-Type', /html/);
  const { contact } = (await shop.guest.get('/shop')).body;

  expect(text).toContain('<h2>What we &lt;b>collect&lt;/b></h2><p>Your name.</p><p>Your orders.</p>');
  expect(text).toContain(`mailto:${contact.email}`);
  expect(text).toContain('href="/account-deletion"');
});

test('without a policy the page is a 404 with the contact details', async () => {
  await importSettings(shop.context, { privacyPolicy: [] });
  const { text } = await shop.guest.get('/privacy').expect(404);
  expect(text).toMatch(/ask us for a copy.*mailto:/);
});
