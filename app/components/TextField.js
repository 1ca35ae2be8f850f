import { use, useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, useTheme } from '../theme/theme.js';
import { RevealFieldContext } from './FormScrollView.js';
import { FieldError } from './LiveText.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

/**
 * A labelled input with its `hint` or `error` below and an optional `suffix` element inside.
 * In a Sheet, pass SheetTextInput as `Input`, so that the sheet rises with the keyboard.
 */
export function TextField({
  label,
  hint,
  error,
  suffix,
  Input = TextInput,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);
  const revealField = use(RevealFieldContext);
  useEffect(() => {
    if (isFocused) revealField?.(fieldRef.current);
  }, [error, isFocused, revealField]);
  const focusStyle = error ? styles.focusedInvalid : styles.focused;
  return (
    <Stack ref={fieldRef} collapsable={false} gap="xs" style={style}>
      <Text variant="bodyStrong">{label}</Text>
      <Row gap="xs" style={[styles.frame, isFocused && focusStyle, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix}
      </Row>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  frame: {
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingLeft: spacing.lg,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.field, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
