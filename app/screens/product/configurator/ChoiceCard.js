import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { createStyles } from '../../../theme/theme.js';
import { listChoiceNotes, renderChoiceCaption } from '../options/ChoiceNotes.js';
import { HelpText } from '../options/HelpText.js';
import { PriceDelta } from '../options/PriceDelta.js';
import { ModuleThumbnail } from './ModuleThumbnail.js';

const CONTROLS = {
  select: { role: 'radio', checkedIcon: 'checkmark-circle', uncheckedIcon: 'ellipse-outline' },
  addon: { role: 'checkbox', checkedIcon: 'checkbox', uncheckedIcon: 'square-outline' },
};

function formatDelta(delta, unit) {
  return delta && `${delta > 0 ? '+' : '−'}${Math.abs(delta)}\u00A0${unit}`;
}

/** Lists what a choice adds to the size and loads, in the form of `listChoiceNotes`. */
function listEffects({ widthDeltaMm, powerKwDelta, gasKwDelta }) {
  return [
    formatDelta(widthDeltaMm, 'mm'),
    formatDelta(powerKwDelta, 'kW electric'),
    formatDelta(gasKwDelta, 'kW gas'),
  ]
    .filter(Boolean)
    .map((text) => ({ text }));
}

// Selecting a card changes neither its image nor its label.
const ChoiceImage = memo(({ choice, imageUrl, isDisabled }) => {
  const styles = useStyles();
  const style = [styles.image, isDisabled && styles.faded];
  return imageUrl ? (
    <ProductImage url={imageUrl} style={style} />
  ) : (
    <ModuleThumbnail choice={choice} style={style} />
  );
});

const ChoiceLabel = memo(({ product, label, priceDeltaPence, isDisabled }) => (
  <Row gap="xs" isFlexible isWrapping>
    <Text variant="bodyStrong" color={isDisabled ? 'secondary' : 'text'} style={useStyles().label}>
      {label}
    </Text>
    <PriceDelta product={product} deltaPence={priceDeltaPence} isMuted={isDisabled} />
  </Row>
));

/** A radio button or checkbox for a choice's `state`, by the option's `kind`. `children` follow it inside the card. */
export function ChoiceCard({ product, kind, state, imageUrl, onPress, children }) {
  const styles = useStyles();
  const { choice, priceDeltaPence, isSelected } = state;
  const isDisabled = !state.isAvailable;
  const { role, checkedIcon, uncheckedIcon } = CONTROLS[kind];
  const icon = isSelected ? checkedIcon : uncheckedIcon;
  return (
    <View style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.body}
      >
        <ChoiceImage choice={choice} imageUrl={imageUrl} isDisabled={isDisabled} />
        <Stack gap="xxs" isFlexible>
          <Row gap="sm">
            <ChoiceLabel
              product={product}
              label={choice.label}
              priceDeltaPence={priceDeltaPence}
              isDisabled={isDisabled}
            />
            <Icon
              name={isDisabled ? 'ban-outline' : icon}
              size={24}
              color={isSelected ? 'primary' : 'fieldBorder'}
            />
          </Row>
          <HelpText
            text={renderChoiceCaption(
              [...listEffects(choice), ...listChoiceNotes(product, state)],
              choice.description,
            )}
          />
        </Stack>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  disabled: { backgroundColor: colors.background },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    padding: spacing.md,
  },
  // The price moves below the label only when the label would be narrower than this.
  label: { flexGrow: 1, flexBasis: 110 },
  image: { width: sizes.field, height: sizes.field, borderRadius: radii.md },
  faded: { opacity: 0.45 },
}));
