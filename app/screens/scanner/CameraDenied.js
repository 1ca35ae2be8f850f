import { Linking } from 'react-native';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { showPrompt } from '../../stores/feedbackStore.js';

async function openSystemSettings() {
  try {
    await Linking.openSettings();
  } catch {
    showPrompt({
      icon: 'settings-outline',
      title: "We couldn't open your settings",
      message: 'Open them yourself, allow the camera for Hob & Hatch, and come back.',
    });
  }
}

export function CameraDenied() {
  return (
    <Card style={{ paddingVertical: 0 }}>
      <EmptyState
        icon="camera-outline"
        title="Camera access is off"
        message="The scanner needs your camera to read barcodes. Allow it in your settings, or type the code instead."
        action={{ label: 'Open settings', variant: 'tinted', onPress: openSystemSettings }}
      />
    </Card>
  );
}
