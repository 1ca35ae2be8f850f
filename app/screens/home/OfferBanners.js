import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOffersQuery } from '../../api/offers.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../theme/metrics.js';
import { createStyles, useTheme } from '../../theme/theme.js';
import { Rail } from './Rail.js';

const MAX_BANNER_COUNT = 6;
const PALETTES = [
  { fill: 'accent', text: 'onAccent' },
  { fill: 'brand', text: 'onBrand' },
  { fill: 'infoFill', text: 'text' },
];

function OfferBanner({ offer, palette, width }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
      style={[styles.banner, { width, backgroundColor: colors[palette.fill] }]}
    >
      <Stack gap="xs" isFlexible style={styles.copy}>
        <Text variant="heading" color={palette.text} numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {offer.title}
        </Text>
        <Text variant="caption" color={palette.text} numberOfLines={2}>
          {offer.body}
        </Text>
      </Stack>
      {Boolean(offer.imageUrl) && (
        <View style={styles.artwork}>
          <View style={styles.disc} />
          <ProductImage url={offer.imageUrl} size="card" style={styles.image} />
        </View>
      )}
    </Touchable>
  );
}

export function OfferBanners() {
  const navigation = useNavigation();
  const { isTablet, contentWidth } = useLayout();
  const { data: offers = [] } = useOffersQuery();
  if (offers.length === 0) return null;

  const visibleCount = Math.min(offers.length, isTablet ? 2 : 1);
  const nextBannerReveal = offers.length > visibleCount ? spacing.lg : 0;
  const width = (contentWidth - nextBannerReveal + spacing.md) / visibleCount - spacing.md;
  return (
    <Section
      title="Latest offers"
      link={{
        label: 'See all',
        'aria-label': 'See all offers',
        onPress: () => navigation.navigate('Offers'),
      }}
    >
      <Rail
        items={offers.slice(0, MAX_BANNER_COUNT)}
        itemWidth={width}
        renderItem={(offer, index) => (
          <OfferBanner
            key={offer.id}
            offer={offer}
            palette={PALETTES[index % PALETTES.length]}
            width={width}
          />
        )}
      />
    </Section>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  banner: { flexDirection: 'row', minHeight: 116, overflow: 'hidden', borderRadius: radii.card },
  copy: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  artwork: { width: '34%', maxWidth: 160, justifyContent: 'center' },
  disc: {
    position: 'absolute',
    left: -spacing.sm,
    width: 200,
    height: 200,
    borderRadius: radii.pill,
    backgroundColor: colors.imageBackground,
    opacity: 0.35,
  },
  image: { flex: 1, backgroundColor: colors.transparent },
}));
