import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Logo } from '../../components/Logo.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { useUser } from '../../stores/sessionStore.js';
import { createStyles, useTheme } from '../../theme/theme.js';

const MIN_FULL_WORDING_WIDTH = 360;
const FULL_WORDING = { tagline: 'Commercial catering equipment', search: 'Search products and spares' };
const SHORT_WORDING = { tagline: 'Catering equipment', search: 'Search products' };

function useWording() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_WORDING_WIDTH ? SHORT_WORDING : FULL_WORDING;
}

function SearchBar({ style }) {
  const wording = useWording();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.searchBar, style]}>
      <Touchable
        aria-label={FULL_WORDING.search}
        onPress={() => navigateToTab('Search', { q: '' })}
        style={styles.searchButton}
      >
        <Icon name="search-outline" color="primary" />
        <Text color="secondary" numberOfLines={1}>
          {wording.search}
        </Text>
      </Touchable>
      <IconButton
        icon="barcode-outline"
        label="Scan a barcode"
        color="onAccent"
        isPlain
        onPress={() => navigateToTab('Scan')}
        style={styles.scanButton}
      />
    </Row>
  );
}

/** A component of its own, so that a change of focus does not render the header again. */
function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

export function HomeHeader() {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet, isShort, gutter } = useLayout();
  const isSingleRow = isTablet || isShort;
  const insets = useSafeAreaInsets();
  const user = useUser();
  const wording = useWording();
  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.header, { paddingTop: insets.top }]}
    >
      <LightStatusBar />
      <View style={styles.outerRing}>
        <View style={styles.innerRing} />
      </View>
      <Stack
        style={[
          styles.content,
          { paddingHorizontal: gutter, paddingVertical: isShort ? gutter / 2 : gutter },
        ]}
      >
        <Row gap="sm">
          <Logo size={46} isBare />
          <View style={styles.names}>
            <Heading level={1} variant="title" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              Hob & Hatch
            </Heading>
            <Text variant="caption" color="onBrandSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {user ? `Hello, ${user.name}` : wording.tagline}
            </Text>
          </View>
          {isSingleRow && <SearchBar style={styles.inlineSearchBar} />}
          <IconButton
            icon="heart-outline"
            label="Open wishlist"
            color="onBrand"
            isPlain
            onPress={() => navigation.navigate('Wishlist')}
            style={styles.action}
          />
        </Row>
        {!isSingleRow && <SearchBar />}
      </Stack>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => {
  const ring = { borderRadius: radii.pill, borderWidth: spacing.xl, borderColor: colors.brandOverlay };
  return {
    header: {
      marginBottom: spacing.xs,
      overflow: 'hidden',
      borderBottomLeftRadius: radii.sheet,
      borderBottomRightRadius: radii.sheet,
    },
    outerRing: {
      ...ring,
      position: 'absolute',
      right: -92,
      bottom: -30,
      width: 260,
      height: 260,
      padding: spacing.xl,
      opacity: 0.5,
    },
    innerRing: { ...ring, flex: 1 },
    content: { alignSelf: 'center', width: '100%', maxWidth: sizes.wideContent },
    names: { flex: 1 },
    action: { backgroundColor: colors.brandOverlay },
    searchBar: { padding: spacing.xs, borderRadius: radii.field, backgroundColor: colors.surface },
    inlineSearchBar: { flex: 1.4, marginRight: spacing.sm },
    searchButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
    },
    scanButton: { borderRadius: radii.field - spacing.xs, backgroundColor: colors.accent },
  };
});
