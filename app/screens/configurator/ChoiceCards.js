import { isOptionRequired } from '@hobandhatch/domain/options/selections.js';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { createStyles } from '../../theme/theme.js';
import { PriceDelta } from '../product/options/PriceDelta.js';
import { UnavailableReason } from '../product/options/UnavailableReason.js';
import { ModuleThumbnail } from './drawing/ModuleThumbnail.js';

const CONTROLS = {
  select: {
    groupRole: 'radiogroup',
    role: 'radio',
    checkedIcon: 'checkmark-circle',
    uncheckedIcon: 'ellipse-outline',
  },
  addon: { groupRole: 'group', role: 'checkbox', checkedIcon: 'checkbox', uncheckedIcon: 'square-outline' },
};

function describeFigures({ widthDeltaMm, powerKwDelta, gasKwDelta, isDeliveryOnly }) {
  const formatDelta = (delta, unit) => delta && `${delta > 0 ? '+' : '−'}${Math.abs(delta)}\u00A0${unit}`;
  return [
    formatDelta(widthDeltaMm, 'mm'),
    formatDelta(powerKwDelta, 'kW electric'),
    formatDelta(gasKwDelta, 'kW gas'),
    isDeliveryOnly && 'Delivery only',
  ]
    .filter(Boolean)
    .join(' · ');
}

function ChoiceCard({ product, control, choice, imageUrl, isSelected, reason, onPress }) {
  const styles = useStyles();
  const isDisabled = Boolean(reason);
  const uncheckedIcon = isDisabled ? 'ban-outline' : control.uncheckedIcon;
  const pictureStyle = [styles.picture, isDisabled && styles.faded];
  return (
    <View style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}>
      <Touchable
        role={control.role}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.body}
      >
        {imageUrl ? (
          <ProductImage url={imageUrl} style={pictureStyle} />
        ) : (
          <ModuleThumbnail choice={choice} style={pictureStyle} />
        )}
        <Stack gap="xxs" isFlexible>
          <Row gap="xs" isWrapping>
            <Text variant="bodyStrong" color={isDisabled ? 'secondary' : 'text'} style={styles.label}>
              {choice.label}
            </Text>
            <PriceDelta product={product} deltaPence={choice.priceDeltaPence} isMuted={isDisabled} />
          </Row>
          {[describeFigures(choice), choice.description].filter(Boolean).map((text) => (
            <Text key={text} variant="caption" color="secondary">
              {text}
            </Text>
          ))}
        </Stack>
        <Icon
          name={isSelected ? control.checkedIcon : uncheckedIcon}
          size={24}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
      </Touchable>
      {reason}
    </View>
  );
}

/** The choices of a select or add-on as cards. A tap on a selected card deselects it. */
export function ChoiceCards({ field }) {
  const { product, option, selectedChoices, unavailableChoices, actions } = field;
  const styles = useStyles();
  const control = CONTROLS[option.kind];
  // Among alternatives with pictures, the one without is the product as its own picture shows it.
  const standardImageUrl =
    option.kind === 'select' && option.choices.some((choice) => choice.imageUrl) && product.images[0];
  const cardProps = { product, control };
  return (
    <Stack role={control.groupRole} aria-label={option.name} gap="sm">
      {option.kind === 'select' && !isOptionRequired(option) && (
        <ChoiceCard
          {...cardProps}
          choice={{ label: 'None' }}
          isSelected={selectedChoices.length === 0}
          onPress={() => actions.removeSelection({ optionId: option.id })}
        />
      )}
      {option.choices.map((choice) => (
        <ChoiceCard
          key={choice.id}
          {...cardProps}
          choice={choice}
          imageUrl={choice.imageUrl ?? standardImageUrl}
          isSelected={selectedChoices.includes(choice)}
          reason={
            unavailableChoices.includes(choice) && (
              <UnavailableReason field={field} choice={choice} style={styles.reason} />
            )
          }
          onPress={() => actions.toggleChoice(option, choice)}
        />
      ))}
    </Stack>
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
  picture: { width: sizes.field, height: sizes.field, borderRadius: radii.md },
  faded: { opacity: 0.45 },
  reason: { paddingTop: 0 },
}));
