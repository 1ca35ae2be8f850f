import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import { Platform, View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme.js';
import { RowLabel } from './RowLabel.js';
import { Touchable } from './Touchable.js';

/** A checkbox whose whole row is the touch target. `trailing` is an element at the right, such as a price. */
export function Checkbox({ label, description, trailing, isChecked, isDisabled, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isWeb = Platform.OS === 'web';
  const content = (
    <>
      <View aria-hidden={!isWeb} style={!isWeb && styles.inert}>
        <ExpoCheckbox
          value={isChecked}
          disabled={isDisabled}
          onValueChange={onChange}
          color={isChecked ? colors.brand : colors.fieldBorder}
          style={styles.box}
        />
      </View>
      <RowLabel label={label} description={description} isDisabled={isDisabled} />
      {trailing}
    </>
  );
  // On the web, only a label element gives the library's input a name.
  if (isWeb)
    return (
      <View role="label" style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  box: { width: 24, height: 24, borderRadius: radii.sm },
  inert: { pointerEvents: 'none' },
}));
