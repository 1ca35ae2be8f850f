import { openBrowserAsync } from 'expo-web-browser';
import { resolveApiUrl } from '../api/client.js';
import { showError } from '../stores/feedbackStore.js';
import { Button } from './Button.js';

function openPrivacyPolicy() {
  const url = resolveApiUrl('/privacy');
  return openBrowserAsync(url).catch(() =>
    showError("We couldn't open a browser", { message: `Our privacy policy is at ${url}.` }),
  );
}

export function PrivacyPolicyLink() {
  return (
    <Button
      role="link"
      label="Privacy policy"
      icon="shield-checkmark-outline"
      variant="text"
      isCompact
      requiresConnection
      onPress={openPrivacyPolicy}
    />
  );
}
