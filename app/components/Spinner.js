import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme.js';

const SPINNER_DELAY_MS = 400;

/** Appears SPINNER_DELAY_MS after it mounts, so that a fast response causes no flicker. */
export function Spinner({ color = 'primary', size = 'small', label = 'Loading' }) {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isVisible ? <ActivityIndicator aria-label={label} color={colors[color]} size={size} /> : null;
}
