import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconDisc } from '../../components/Icon.js';
import { CountBadge } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useComparedItems } from '../../stores/compareStore.js';
import { createStyles } from '../../theme/theme.js';

const SHORTCUTS = [
  {
    label: 'Spares',
    icon: 'construct-outline',
    tone: 'primary',
    routeName: 'Search',
    params: { q: '', type: 'spare' },
  },
  { label: 'Reorder', icon: 'repeat-outline', tone: 'success', routeName: 'Orders' },
  { label: 'Quotes', icon: 'document-text-outline', tone: 'warning', routeName: 'Quotes' },
  { label: 'Compare', icon: 'git-compare-outline', tone: 'info', routeName: 'Compare' },
];

export function Shortcuts() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const comparedCount = useComparedItems().length;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, tone, routeName, params }) => (
        <Touchable
          key={label}
          onPress={() => navigation.navigate(routeName, { ...params })}
          style={[styles.shortcut, isTablet && styles.wideShortcut]}
        >
          <View>
            <IconDisc name={icon} tone={tone} size={42} />
            {routeName === 'Compare' && <CountBadge count={comparedCount} />}
          </View>
          <Text variant={isTablet ? 'subheading' : 'captionStrong'} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', marginTop: spacing.xs, marginBottom: -spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  wideShortcut: { flexDirection: 'row', gap: spacing.md },
}));
