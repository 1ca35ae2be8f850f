import { Linking, Platform } from 'react-native';
import { showError } from '../../stores/feedbackStore.js';

function buildDirectionsUrl({ name, lat, lng }) {
  return Platform.OS === 'android'
    ? `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name)})`
    : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
}

function openDirections(depot) {
  return Linking.openURL(buildDirectionsUrl(depot)).catch(() =>
    showError("We couldn't open a maps app", { message: `The depot's postcode is ${depot.postcode}.` }),
  );
}

/** Returns the props of a Button that hands the depot's coordinates to the device's maps app. */
export function createDirectionsAction(depot) {
  return { label: 'Get directions', icon: 'navigate-outline', onPress: () => openDirections(depot) };
}
