import { formatItemCount } from '@hobandhatch/domain/platform/wording.js';
import { View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { CountBadge } from '../components/IconButton.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useBasketItemCount } from '../stores/basketStore.js';
import { createStyles } from '../theme/theme.js';

const TAB_ICONS = { Home: 'home', Search: 'search', Basket: 'basket', Account: 'person' };

function TabButton({ name, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondary';
  const label = badgeCount ? `${name}, ${formatItemCount(badgeCount)}` : name;
  return (
    <Touchable role="tab" aria-selected={isSelected} aria-label={label} onPress={onPress} style={styles.tab}>
      {name === 'Scan' ? (
        <View style={styles.raisedIcon}>
          <Icon name="barcode-outline" size={27} color="onPrimary" />
        </View>
      ) : (
        <View style={styles.icon}>
          <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={23} color={color} />
          <CountBadge count={badgeCount} />
        </View>
      )}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

function BasketTabButton(props) {
  return <TabButton {...props} badgeCount={useBasketItemCount()} />;
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const Tab = name === 'Basket' ? BasketTabButton : TabButton;
          return (
            <Tab
              key={key}
              name={name}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(name, params)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.narrowContent, height: 66 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  label: { flexShrink: 0 },
  icon: { width: 40, alignItems: 'center' },
  raisedIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
