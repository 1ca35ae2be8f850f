import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { createStyles } from '../theme/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { Heading } from './Text.js';

/** A tab has a large title at the left; any other screen has a back button and a centred title. */
export function ScreenHeader({ title, isTab, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { gutter, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="sm"
      style={[
        styles.header,
        isShort && styles.shortHeader,
        { marginTop: insets.top, paddingHorizontal: gutter },
      ]}
    >
      {!isTab && (
        <Row style={styles.side}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        </Row>
      )}
      <Heading
        level={1}
        variant={isTab ? 'display' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Heading>
      <Row gap="sm" style={[styles.side, styles.actions, !actions && styles.emptyActions]}>
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { alignSelf: 'center', width: '100%', maxWidth: sizes.wideContent, minHeight: 68 },
  shortHeader: { minHeight: sizes.button },
  side: { flexGrow: 1, minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
  // As wide as the back button, which centres the title.
  emptyActions: { width: sizes.touchTarget },
  // League Spartan sits high in its line box.
  title: { paddingTop: spacing.xs },
}));
