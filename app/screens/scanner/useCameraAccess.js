import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera on first use, and returns the permission's status: undefined until it is known. */
export function useCameraAccess() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    // The customer may come back from the system's settings with a different permission.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);
  return permission?.status;
}
