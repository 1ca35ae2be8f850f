import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { memo, useCallback } from 'react';
import { Button } from '../../../components/Button.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { Pill } from '../../../components/Pill.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { AddonChoices } from './AddonChoices.js';
import { HelpText } from './HelpText.js';
import { ProblemNotices } from './ProblemNotices.js';
import { SelectChoices } from './SelectChoices.js';

const COMPACT_CHOICES = { select: SelectChoices, addon: AddonChoices };

const FieldHeading = memo(({ option, title, isMissing, onClear }) => {
  const styles = useStyles();
  return (
    <Stack gap="xxs">
      <Row gap="sm" isSpread style={styles.heading}>
        <Text variant="bodyStrong">
          {title}
          {!isOptionRequired(option) && <Text color="secondary"> (optional)</Text>}
        </Text>
        {isMissing && <Pill label="Required" tone="warning" />}
        {!isMissing && onClear && (
          <Button
            label="Clear"
            aria-label={`Clear ${option.name}`}
            variant="text"
            isCompact
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </Row>
      <HelpText text={option.helpText} />
    </Stack>
  );
});

/**
 * A select or add-on. Each of `choiceStates` is `{ choice, isSelected, isAvailable, problems, matchingSiteName }`
 * with the result of `previewChoice`.
 * `Choices` replaces the picker or checkboxes, and `isClearable` adds a button for controls that cannot deselect.
 */
export const ChoiceField = memoizeByValue(
  ({
    product,
    option,
    actions,
    problems,
    isMissing,
    choiceStates,
    viewRef,
    title = option.name,
    Choices = COMPACT_CHOICES[option.kind],
    isClearable,
  }) => {
    const clearOption = useCallback(
      () => actions.removeSelection({ optionId: option.id }),
      [actions, option.id],
    );
    return (
      <Stack ref={viewRef} collapsable={false} gap="sm">
        <FieldHeading
          option={option}
          title={title}
          isMissing={isMissing}
          onClear={isClearable && clearOption}
        />
        <ProblemNotices
          product={product}
          problems={problems.filter(({ choiceId }) => !choiceId)}
          actions={actions}
        />
        <Choices
          product={product}
          option={option}
          actions={actions}
          choiceStates={choiceStates}
          isInvalid={problems.some(({ isReported }) => isReported)}
          onClear={clearOption}
        />
      </Stack>
    );
  },
);

const useStyles = createStyles(({ sizes, spacing, typography }) => {
  const pillHeight = typography.captionStrong.lineHeight + 2 * spacing.xs;
  // The heading is always as high as the pill, so that the choices stay under the finger when it goes.
  return {
    heading: { minHeight: pillHeight },
    clearButton: { marginVertical: (pillHeight - sizes.touchTarget) / 2, paddingHorizontal: 0 },
  };
});
