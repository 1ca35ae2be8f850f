import { useQuery } from '@tanstack/react-query';
import { Accuracy, getCurrentPositionAsync, useForegroundPermissions } from 'expo-location';

async function readPosition() {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Returns `{ position, isUnavailable, isLocating, canRequest, requestPosition }`. Only the last asks for permission. */
export function usePosition() {
  const [permission, requestPermission] = useForegroundPermissions();
  const isGranted = Boolean(permission?.granted);
  const query = useQuery({
    queryKey: ['position'],
    queryFn: readPosition,
    enabled: isGranted,
    networkMode: 'always',
    // Android's prompt to turn on location services would reopen each time it closed.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  return {
    position: query.data,
    isUnavailable: permission?.status === 'denied' || query.isError,
    isLocating: query.isFetching,
    canRequest: Boolean(permission?.canAskAgain) && !query.data,
    requestPosition: () => (isGranted ? query.refetch() : requestPermission()),
  };
}
