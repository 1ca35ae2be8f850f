/** Returns the screen on top. Screens below it stay in the document, so scope text locators to this. */
export function getScreen(page) {
  return page.getByRole('main');
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Reloads once the address is `url`. After a screen closes, the browser's history follows asynchronously. */
export async function reloadAtUrl(page, url) {
  await page.waitForURL(url);
  await page.reload();
}

/** Fills text fields from `values`, which maps each exact label to its text. */
export async function fillFields(scope, values) {
  for (const [label, text] of Object.entries(values)) {
    await scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

/** Opens `path` on a device where `customer`, from `createCustomer`, is already signed in. */
export async function openAsCustomer(page, { token, user }, path = '/') {
  await page.goto('/metadata.json');
  await page.evaluate(
    (session) => {
      localStorage.setItem('hobandhatch.token', session.token);
      localStorage.setItem(
        'hobandhatch.session',
        JSON.stringify({ state: { user: session.user }, version: 1 }),
      );
    },
    { token, user },
  );
  await page.goto(path);
}

/** Completes the sign-in screen, which is already open. */
export async function submitSignIn(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(getScreen(page), 'Sign in');
}

/** The emulation is asynchronous, so this waits for the offline banner. */
export async function disconnectDevice(page) {
  await page.context().setOffline(true);
  await getScreen(page).getByText("You're offline").waitFor();
}
