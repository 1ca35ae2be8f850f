import { Linking } from 'react-native';
import { DetailRow } from '../../components/DetailRow.js';
import { MenuRow } from '../../components/MenuRow.js';
import { showError } from '../../stores/feedbackStore.js';

function openTracking(url) {
  return Linking.openURL(url).catch(() =>
    showError("We couldn't open a browser", { message: `Track your delivery at ${url}` }),
  );
}

export function TrackingRow({ tracking: { carrier, url } }) {
  if (!url) return <DetailRow label="Carrier" value={carrier} />;
  return (
    <MenuRow
      role="link"
      icon="navigate-outline"
      label="Track your delivery"
      description={carrier}
      onPress={() => openTracking(url)}
    />
  );
}
