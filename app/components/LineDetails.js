import { summarizeSelections } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { listSpecificationRows } from '@hobandhatch/domain/catalogue/options/specificationRows.js';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { CaptionRow, SelectionList } from './SelectionList.js';
import { Divider, Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const SummaryToggle = memo(({ summary, isExpanded, onChange }) => {
  return (
    <Touchable
      aria-label={`Choices: ${summary}`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={useStyles().toggle}
    >
      <Text variant="captionStrong" color="primary" numberOfLines={2}>
        {summary}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
    </Touchable>
  );
});

function Breakdown({ line, children }) {
  const styles = useStyles();
  const specificationRows = listSpecificationRows(line.specification ?? {});
  // The catalogue's prices for the choices do not add up to a quoted price.
  const isQuoted = line.listUnitExVatPence !== undefined;
  return (
    <Stack gap="sm" style={styles.breakdown}>
      <SelectionList selections={line.selections} unitExVatPence={isQuoted ? null : line.unitExVatPence} />
      {specificationRows.length > 0 && (
        <>
          <Divider />
          <View>
            {specificationRows.map((row) => (
              <CaptionRow key={row.name} {...row} />
            ))}
          </View>
        </>
      )}
      {children}
    </Stack>
  );
}

/** One summary of a configured `line`, which expands to its priced choices, size, loads and `children`. */
export function LineDetails({ line, isExpanded, onExpandedChange, children }) {
  return (
    <>
      <SummaryToggle
        summary={summarizeSelections(line)}
        isExpanded={isExpanded}
        onChange={onExpandedChange}
      />
      {isExpanded && <Breakdown line={line}>{children}</Breakdown>}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  breakdown: { paddingBottom: spacing.xs },
}));
