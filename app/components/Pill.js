import { createStyles, useTheme } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

export function Pill({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[useStyles().pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
}));
