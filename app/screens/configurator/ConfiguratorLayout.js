import { isCustomisation } from '@hobandhatch/domain/options/customisations.js';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { SelectionList } from '../../components/SelectionList.js';
import { Stack } from '../../components/Stack.js';
import { createStyles } from '../../theme/theme.js';
import { PreviewCard } from './PreviewCard.js';

const MIN_PINNED_WINDOW_HEIGHT = 760;

/** The preview stays above the scrolling choices, where that leaves room for them and for a keyboard. */
export function PhoneLayout({ editor, options, rail, reviewActions, children, ...screenProps }) {
  const { height, fontScale } = useWindowDimensions();
  const isPinned =
    height / fontScale >= MIN_PINNED_WINDOW_HEIGHT && options.length > 0 && !options.some(isCustomisation);
  const preview = <PreviewCard editor={editor} activeOptions={options} />;
  return (
    <Screen
      {...screenProps}
      toolbar={
        <Stack gap="xs">
          {rail}
          {isPinned && preview}
        </Stack>
      }
    >
      {!isPinned && preview}
      {children}
      {reviewActions}
    </Screen>
  );
}

/** The preview and summary stay beside the scrolling choices. */
export function TabletLayout({ editor, options, rail, reviewActions, scrollRef, children, ...screenProps }) {
  const styles = useStyles();
  const paneProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: styles.pane,
    contentContainerStyle: styles.paneContent,
  };
  return (
    <Screen {...screenProps} isWide isScrollable={false} toolbar={rail}>
      <View style={styles.panes}>
        <ScrollView {...paneProps}>
          <PreviewCard editor={editor} activeOptions={options} />
          {reviewActions || (
            <Card title={editor.product.title}>
              <SelectionList selections={editor.item.selections} />
            </Card>
          )}
        </ScrollView>
        <ScrollView {...paneProps} ref={scrollRef}>
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.md },
  pane: { flex: 1 },
  paneContent: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
}));
