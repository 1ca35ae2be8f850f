import { setStringAsync } from 'expo-clipboard';
import { showSystemDialog } from './showSystemDialog.js';

const COPY_LABEL = 'Copy link';

export async function shareLink({ title, url }) {
  const label = await showSystemDialog({
    title: `Share ${title}`,
    message: url,
    buttonLabels: [COPY_LABEL, 'Close'],
  });
  if (label === COPY_LABEL) await setStringAsync(url);
}
