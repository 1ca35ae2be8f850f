import { View } from 'react-native';
import { Logo } from '../components/Logo.js';
import { createStyles } from '../theme/theme.js';

/** Matches the native splash screen. It has no text, because the fonts are still loading. */
export function LaunchScreen() {
  return (
    <View style={useStyles().screen}>
      <Logo size={120} isBare />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand },
}));
