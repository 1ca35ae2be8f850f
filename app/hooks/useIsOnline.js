import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnection = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}
