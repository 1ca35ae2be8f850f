import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Row } from './Stack.js';
import { Heading } from './Text.js';
import { Touchable } from './Touchable.js';

/** A surface with an optional `title` and an `action` beside it. With `onPress`, the whole card is a button. */
export function Card({ title, action, children, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[useStyles().card, style]}>
      {Boolean(title) && (
        <Row isSpread>
          <Heading>{title}</Heading>
          {action}
        </Row>
      )}
      {children}
    </Container>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
