import { listSteps } from '@hobandhatch/domain/catalogue/options/steps.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { Drawing } from '../../components/Drawing.js';
import { LineDetails } from '../../components/LineDetails.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';

/** Introduces the configurator's steps. */
export function ConfigureCard({ product, onPress }) {
  const steps = listSteps(product);
  return (
    <Card>
      <MenuRow
        icon="construct-outline"
        label="Build it step by step"
        description="We check that it all fits together."
        onPress={onPress}
      />
      <Text variant="caption" color="secondary">
        {steps.map(({ title }) => title).join(' · ')}
      </Text>
    </Card>
  );
}

/** Shows `line`: the build that the customer left in the configurator when `isDraft`, else one that a link names. */
export function BuildCard({ line, isDraft, onPress }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <MenuRow
        icon="construct-outline"
        label={isDraft ? 'Continue your build' : 'Review these choices'}
        description={line.unitExVatPence !== null && `${formatPence(line.unitExVatPence)} ex VAT so far.`}
        onPress={onPress}
      />
      {line.drawing && <Drawing drawing={line.drawing} style={styles.drawing} />}
      {line.selections.length > 0 && (
        <LineDetails line={line} isExpanded={isExpanded} onExpandedChange={setIsExpanded} />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ drawing: { height: 132 } }));
