import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { FormScrollView } from '../../../components/FormScrollView.js';
import { Screen } from '../../../components/Screen.js';
import { SelectionList } from '../../../components/SelectionList.js';
import { Stack } from '../../../components/Stack.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createStyles } from '../../../theme/theme.js';
import { DeferredItem } from '../item/ItemContext.js';
import { BuildPreview } from './BuildPreview.js';
import { ReviewActions } from './ReviewStep.js';

const MIN_TALL_WINDOW_HEIGHT = 760;
const PREVIEW_HEIGHTS = { step: 164, review: 230, tablet: 300 };

function Preview(props) {
  return (
    <DeferredItem>
      {({ purchase, step }) => <BuildPreview {...props} purchase={purchase} step={step} />}
    </DeferredItem>
  );
}

/** The rail and preview stay above the scrolling choices, where that leaves room for them and for a keyboard. */
export function PhoneLayout({ rail, kitchenCheck, isReview, hasTextFields, children, ...screenProps }) {
  const { height, fontScale } = useWindowDimensions();
  const { isShort } = useLayout();
  const isPinned = height / fontScale >= MIN_TALL_WINDOW_HEIGHT && !isReview && !hasTextFields;
  const preview = (
    <Preview height={PREVIEW_HEIGHTS[isReview ? 'review' : 'step']} hasOverallSize={isReview} />
  );
  const toolbar = (
    <Stack gap="sm">
      {rail}
      {isPinned && preview}
    </Stack>
  );
  return (
    <Screen {...screenProps} toolbar={!isShort && toolbar}>
      {isShort && toolbar}
      {!isPinned && preview}
      {children}
      {kitchenCheck}
      {isReview && <ReviewActions />}
    </Screen>
  );
}

function renderSummary({ purchase: { line } }) {
  return (
    line.selections.length > 0 && (
      <Card title="Your choices so far">
        <SelectionList selections={line.selections} unitExVatPence={line.unitExVatPence} />
      </Card>
    )
  );
}

/** The preview and summary stay beside the scrolling choices. */
export function TabletLayout({ rail, kitchenCheck, isReview, scrollRef, title, actions, footer, children }) {
  const styles = useStyles();
  const paneProps = { tabIndex: 0, style: styles.pane, contentContainerStyle: styles.paneContent };
  return (
    <Screen title={title} actions={actions} footer={footer} isWide isScrollable={false} toolbar={rail}>
      <View style={styles.panes}>
        <FormScrollView {...paneProps}>
          <Preview height={PREVIEW_HEIGHTS.tablet} hasOverallSize />
          {kitchenCheck}
          {isReview ? <ReviewActions /> : <DeferredItem>{renderSummary}</DeferredItem>}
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
