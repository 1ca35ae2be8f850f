import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { createStyles, useTheme } from '../../../theme/theme.js';

/**
 * The platform's picker of `items` (`{ value, label, isEnabled }`) behind one field, where a long label wraps.
 * On iOS the picker is a wheel, which the field expands. Elsewhere it lies transparent over the field.
 */
export function PickerField({ label, items, value, valueLabel, trailing, isInvalid, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const field = (
    <Row aria-hidden gap="sm" style={[styles.field, isActive && styles.active, isInvalid && styles.invalid]}>
      <Text color={value ? 'text' : 'secondary'} style={styles.value}>
        {valueLabel}
      </Text>
      {trailing}
      <Icon name={isWheel && isActive ? 'chevron-up' : 'chevron-down'} color="secondary" />
    </Row>
  );
  const renderPicker = (props) => (
    <Picker accessibilityLabel={label} selectedValue={value} onValueChange={onChange} {...props}>
      {items.map((item) => (
        <Picker.Item
          key={item.value}
          value={item.value}
          label={item.label}
          enabled={item.isEnabled}
          color={item.isEnabled ? colors.text : colors.fieldBorder}
        />
      ))}
    </Picker>
  );

  if (isWheel) {
    // Left open, the wheel would take the next swipe that is meant for the page, and change the choice.
    const chooseAndCollapse = (nextValue) => {
      setIsActive(false);
      onChange(nextValue);
    };
    return (
      <View>
        <Touchable
          aria-label={`${label}, ${valueLabel}`}
          aria-expanded={isActive}
          onPress={() => setIsActive(!isActive)}
        >
          {field}
        </Touchable>
        {isActive &&
          renderPicker({ itemStyle: styles.wheelItem, numberOfLines: 2, onValueChange: chooseAndCollapse })}
      </View>
    );
  }
  return (
    <View>
      {field}
      {renderPicker({
        prompt: label,
        style: styles.overlay,
        onFocus: () => setIsActive(true),
        onBlur: () => setIsActive(false),
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  field: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  active: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  value: { ...typography.input, flex: 1 },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    backgroundColor: colors.surface,
  },
  wheelItem: typography.input,
}));
