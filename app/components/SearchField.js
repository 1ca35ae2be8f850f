import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { TextInput, View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, placeholder, inputRef, value, onChangeText }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="search-outline" color="primary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          isPlain
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
