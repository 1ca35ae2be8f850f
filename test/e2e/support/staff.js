import { testLogins } from '../../../dev/demo/accounts.js';
import { fillFields, pressButton } from './app.js';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };
const MIN_TABLET_WIDTH = 768;

/** Signs in at `path` in a new tab beside the app's `page`, and returns it. Beside a phone, it is desktop size. */
export async function openBackOffice(page, shop, path = '/staff/orders') {
  const staffPage = await page.context().newPage();
  if (page.viewportSize().width < MIN_TABLET_WIDTH) await staffPage.setViewportSize(DESKTOP_VIEWPORT);
  await staffPage.goto(`${shop.url}/staff/sign-in?${new URLSearchParams({ next: path })}`);
  await fillFields(staffPage, { Email: testLogins.staff.email, Password: testLogins.staff.password });
  await pressButton(staffPage, 'Sign in');
  await staffPage.getByRole('button', { name: 'Sign out' }).waitFor();
  return staffPage;
}
