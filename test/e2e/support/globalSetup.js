import { createDemoTemplate } from '../../support/demoDatabase.js';
import { startWebApp } from '../../support/webApp.js';

/** Serves the app and seeds the database that each worker copies. */
export default async function setUpBrowserTests() {
  const [webApp, dropTemplate] = await Promise.all([startWebApp(), createDemoTemplate()]);
  process.env.WEB_APP_URL = webApp.url;
  return async () => {
    await webApp.stop();
    await dropTemplate();
  };
}
