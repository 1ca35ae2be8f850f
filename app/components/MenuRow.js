import { createStyles } from '../theme/theme.js';
import { Icon, IconDisc } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row that leads to another screen. */
export function MenuRow({ icon, tone, label, description, trailing, ...props }) {
  return (
    <Touchable {...props} style={useStyles().row}>
      <IconDisc name={icon} tone={tone} size={40} />
      <Stack gap="xxs" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
