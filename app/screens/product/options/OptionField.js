import { isCustomisation } from '@hobandhatch/domain/options/customisations.js';
import { isOptionRequired } from '@hobandhatch/domain/options/selections.js';
import { Notice } from '../../../components/Notice.js';
import { Pill } from '../../../components/Pill.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { AddonChoices } from './AddonChoices.js';
import { CustomisationField } from './CustomisationField.js';
import { SelectChoices } from './SelectChoices.js';
import { useProblemScroll } from './useProblemScroll.js';

const COMPACT_CHOICES = { select: SelectChoices, addon: AddonChoices };

function HelpText({ option }) {
  if (!option.helpText) return null;
  return (
    <Text variant="caption" color="secondary">
      {option.helpText}
    </Text>
  );
}

function OptionHeading({ option, title, isMissing }) {
  const styles = useStyles();
  return (
    <Stack gap="xxs">
      <Row gap="sm" isSpread style={styles.heading}>
        <Text variant="bodyStrong">
          {title}
          {!isOptionRequired(option) && <Text color="secondary"> (optional)</Text>}
        </Text>
        {isMissing && <Pill label="Required" tone="warning" />}
      </Row>
      <HelpText option={option} />
    </Stack>
  );
}

/** One option with its problems. `Choices` replaces the picker or checkboxes of a select or add-on. */
export function OptionField({ editor, option, title = option.name, Choices = COMPACT_CHOICES[option.kind] }) {
  // WithdrawnNotices shows the withdrawn choices.
  const ownsProblem = ({ code, optionId }) => optionId === option.id && code !== 'unknown';
  const fieldRef = useProblemScroll(editor, ownsProblem);
  const problems = editor.item.problems.filter(ownsProblem);
  const isReported = editor.reportedProblems.some(ownsProblem);
  const isMissing = problems.some(({ code }) => code === 'missing');
  const shownProblems = problems.filter(({ code }) => isReported || code !== 'missing');

  if (isCustomisation(option)) {
    return (
      <Stack ref={fieldRef} collapsable={false} gap="xxs">
        <CustomisationField
          editor={editor}
          option={option}
          problem={shownProblems[0]}
          isReported={isReported}
        />
        <HelpText option={option} />
      </Stack>
    );
  }
  return (
    <Stack ref={fieldRef} collapsable={false} gap="sm">
      <OptionHeading option={option} title={title} isMissing={isMissing} />
      {isReported && isMissing && <Notice tone="danger" message={shownProblems[0].message} />}
      <Choices editor={editor} option={option} isInvalid={isReported && problems.length > 0} />
      {!isMissing &&
        shownProblems.map(({ message }) => (
          <Notice key={message} tone={isReported ? 'danger' : 'warning'} message={message} />
        ))}
    </Stack>
  );
}

// As high as the pill, so that the choices stay under the finger when it goes.
const useStyles = createStyles(({ spacing, typography }) => ({
  heading: { minHeight: typography.captionStrong.lineHeight + 2 * spacing.xs },
}));
