import { needsConnection } from '@hobandhatch/domain/catalogue/siteCheck/siteRequirements.js';
import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FitterSheetLink } from '../../components/FitterSheetLink.js';
import { InlineAction } from '../../components/InlineAction.js';
import { LineItem } from '../../components/LineItem.js';
import { Text } from '../../components/Text.js';
import { buildProductParams } from '../../hooks/useEditOptions.js';
import { createStyles } from '../../theme/theme.js';
import { listLineNotes } from './lineWording.js';

function hasFitterSheet({ drawing, selections, specification }) {
  // A line that release 1.0.0 stored has only its choices to go by.
  return specification ? Boolean(drawing) || needsConnection(specification) : selections.length > 0;
}

function LineActions({ order, lineIndex, isReviewed }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const line = order.lines[lineIndex];
  const productId = getLineItemId(line);
  if (order.status === 'cancelled' || line.remainingQty === 0) return null;
  return (
    <View style={styles.actions}>
      {!line.isSpare && (
        <InlineAction
          icon="build-outline"
          label="Find spares"
          onPress={() => navigate('CompatibleProducts', { productId })}
        />
      )}
      {order.status === 'completed' && (
        <InlineAction
          icon={isReviewed ? 'star' : 'star-outline'}
          label={isReviewed ? 'Your review' : 'Write a review'}
          onPress={() => navigate('Review', { productId })}
        />
      )}
      {hasFitterSheet(line) && (
        <FitterSheetLink path={`/orders/${order.id}/lines/${lineIndex}/fitter-sheet`} />
      )}
    </View>
  );
}

export function OrderLine({ order, lineIndex, isReviewed }) {
  const { navigate } = useNavigation();
  const line = order.lines[lineIndex];
  return (
    <View role="group" aria-label={line.title}>
      <LineItem line={line} role="link" onPress={() => navigate('Product', buildProductParams(line))}>
        {listLineNotes(order, line).map(({ text, tone }) => (
          <Text key={text} variant="captionStrong" color={tone}>
            {text}
          </Text>
        ))}
      </LineItem>
      <LineActions order={order} lineIndex={lineIndex} isReviewed={isReviewed} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
}));
