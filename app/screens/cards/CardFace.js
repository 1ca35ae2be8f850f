import { formatCardExpiry, formatCardName, getCardBrandLabel } from '@hobandhatch/domain/payments/cards.js';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { needsReplacement } from '../../api/cards.js';
import { Pill } from '../../components/Pill.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { paymentColors } from '../../theme/paymentColors.js';
import { createStyles, useTheme } from '../../theme/theme.js';
import { CardBrandMark } from './PaymentMarks.js';
import { CardStatusPill } from './SavedCardRow.js';

export function CardFace({ card }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      role="group"
      aria-label={formatCardName(card)}
      colors={needsReplacement(card) ? paymentColors.expiredCardGradient : colors.brandGradient}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.face}
    >
      <View style={styles.ring} />
      <Row isSpread>
        <Text variant="subheading" color="onBrand" numberOfLines={2}>
          {card.nickname ?? getCardBrandLabel(card.brand)}
        </Text>
        <CardBrandMark brand={card.brand} />
      </Row>
      <Text variant="display" color="onBrand" maxFontSizeMultiplier={1.3}>
        {`••••  ${card.last4}`}
      </Text>
      <Row gap="sm" isSpread isWrapping>
        <Stack gap="xxs">
          <Text variant="overline" color="onBrandSecondary">
            Expiry
          </Text>
          <Text variant="subheading" color="onBrand">
            {formatCardExpiry(card)}
          </Text>
        </Stack>
        <Row gap="xs">
          <CardStatusPill card={card} />
          {card.isDefault && <Pill label="Default" icon="star" />}
        </Row>
      </Row>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  face: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: 208,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  ring: {
    position: 'absolute',
    right: -70,
    bottom: -130,
    width: 280,
    height: 280,
    borderRadius: radii.pill,
    borderWidth: 44,
    borderColor: colors.brandOverlay,
    opacity: 0.6,
  },
}));
