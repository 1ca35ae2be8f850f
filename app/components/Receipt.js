import { createStyles } from '../theme/theme.js';
import { Card } from './Card.js';
import { IconDisc } from './Icon.js';
import { Divider, Stack } from './Stack.js';
import { Heading, Text } from './Text.js';

/** Confirms an order, quote or form. `amount` is formatted text, and `children` are its DetailRows. */
export function Receipt({ icon = 'checkmark', tone = 'success', title, message, amount, children }) {
  return (
    <Card>
      <Stack gap="sm" style={useStyles().summary}>
        <IconDisc name={icon} tone={tone} size={72} />
        <Heading variant="title" isCentered>
          {title}
        </Heading>
        {Boolean(amount) && (
          <Text variant="display" color="primary">
            {amount}
          </Text>
        )}
        {Boolean(message) && (
          <Text color="secondary" isCentered>
            {message}
          </Text>
        )}
      </Stack>
      <Divider />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', paddingVertical: spacing.sm },
}));
