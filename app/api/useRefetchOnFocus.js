import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Refetches `query` whenever its screen is shown again, because a tab stays mounted. Returns `query`. */
export function useRefetchOnFocus(query) {
  const navigation = use(NavigationContext);
  const { isEnabled, refetch } = query;
  useEffect(() => {
    if (isEnabled) return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isEnabled, refetch]);
  return query;
}
