import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** The text of a checkbox, radio or menu row, which takes the row's remaining width. */
export function RowLabel({ label, description, isDisabled, children }) {
  return (
    <Stack gap="xxs" isFlexible>
      <Text variant="bodyStrong" color={isDisabled ? 'secondary' : 'text'}>
        {label}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      )}
      {children}
    </Stack>
  );
}
