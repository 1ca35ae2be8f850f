import { settingsForms } from './forms/settingsForms.js';
import { listSettingsEdits } from './queries.js';
import { saveSettingsForm } from './saveSettingsForm.js';
import { renderSettingsPage } from './settingsPage.js';
import { readAllSettings } from './settingsStorage.js';

const PATH = '/settings';

function createPageRoute(form, path) {
  return {
    method: 'get',
    path,
    async handle({ pool }) {
      const [settings, edits] = await Promise.all([readAllSettings(pool), listSettingsEdits(pool)]);
      const lastEdit = edits.find(({ section }) => section === form.key);
      return renderSettingsPage({ form, storedValue: settings[form.key], lastEdit });
    },
  };
}

function createFormRoutes(form) {
  const path = `${PATH}/${form.slug}`;
  const page = createPageRoute(form, path);
  const saveRoute = {
    method: 'post',
    path,
    page,
    async handle(context, { staff, request, expectedVersion = '' }) {
      const values = request.body;
      const isChanged = await saveSettingsForm(context, { form, values, staffId: staff.id, expectedVersion });
      const notice = isChanged ? `${form.title} saved.` : 'No changes: these are already the saved settings.';
      return { redirectTo: `/staff${path}`, notice };
    },
  };
  return [page, saveRoute];
}

const fileRoute = {
  method: 'get',
  path: `${PATH}/file`,
  async handle({ pool }, { response }) {
    const entries = Object.entries(await readAllSettings(pool)).filter(([, value]) => value !== null);
    response.attachment('settings.json').send(JSON.stringify(Object.fromEntries(entries), null, 2));
  },
};

export const settingsSection = {
  label: 'Settings',
  path: PATH,
  routes: [createPageRoute(settingsForms[0], PATH), fileRoute, ...settingsForms.flatMap(createFormRoutes)],
};
