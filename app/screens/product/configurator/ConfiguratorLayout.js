import { isCustomisation } from '@hobandhatch/domain/catalogue/options/model/customisations.js';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { FormScrollView } from '../../../components/FormScrollView.js';
import { Screen } from '../../../components/Screen.js';
import { Stack } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { PreviewCard } from './PreviewCard.js';
import { BasePriceRow, SelectionRows } from './PriceBreakdown.js';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** The preview stays above the scrolling choices, where that leaves room for them and for a keyboard. */
export function PhoneLayout({ editor, options, rail, reviewActions, children, ...screenProps }) {
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const isPinned = isTall && !reviewActions && !options.some(isCustomisation);
  const preview = (
    <PreviewCard
      editor={editor}
      activeOptions={options}
      size={isTall && reviewActions ? 'medium' : 'small'}
    />
  );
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

function SummaryCard({ editor: { product, item } }) {
  return (
    <Card title="Your choices so far">
      <Stack gap="xs">
        <BasePriceRow product={product} />
        <SelectionRows product={product} selections={item.selections} isNamed />
      </Stack>
    </Card>
  );
}

/** The preview and summary stay beside the scrolling choices. */
export function TabletLayout({ editor, options, rail, reviewActions, scrollRef, children, ...screenProps }) {
  const styles = useStyles();
  const paneProps = { tabIndex: 0, style: styles.pane, contentContainerStyle: styles.paneContent };
  return (
    <Screen {...screenProps} isWide isScrollable={false} toolbar={rail}>
      <View style={styles.panes}>
        <FormScrollView {...paneProps}>
          <PreviewCard editor={editor} activeOptions={options} size="large" />
          {reviewActions || <SummaryCard editor={editor} />}
        </FormScrollView>
        <FormScrollView {...paneProps} ref={scrollRef}>
          {children}
        </FormScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.md },
  pane: { flex: 1 },
  paneContent: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xl },
}));
