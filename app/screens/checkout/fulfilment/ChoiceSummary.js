import { Button } from '../../../components/Button.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

/** Something that has been chosen. With `onChange` it has a Change button, whose accessible name is `changeLabel`. */
export function ChoiceSummary({
  caption,
  leading,
  title,
  description,
  note,
  changeLabel,
  onChange,
  children,
}) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Stack gap="xs" isFlexible>
        <Text variant="overline" color="secondary">
          {caption}
        </Text>
        <Row>
          {leading}
          <Stack gap="xxs" isFlexible>
            {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
            {Boolean(description) && <Text>{description}</Text>}
            {Boolean(note) && (
              <Text variant="caption" color="secondary">
                {note}
              </Text>
            )}
            {children}
          </Stack>
        </Row>
      </Stack>
      {onChange && (
        <Button
          label="Change"
          aria-label={changeLabel}
          variant="text"
          style={styles.changeButton}
          isCompact
          onPress={onChange}
        />
      )}
    </Row>
  );
}

// The touch target extends into the card's padding.
const useStyles = createStyles(({ spacing }) => ({ changeButton: { marginRight: -spacing.md } }));
