import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { planSwitch } from '@hobandhatch/domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { useMemo } from 'react';
import { Button } from '../../../components/Button.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { Icon } from '../../../components/Icon.js';
import { Notice } from '../../../components/Notice.js';
import { Sheet } from '../../../components/Sheet.js';
import { Divider, Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { formatPriceDelta } from './PriceDelta.js';

function ChangeRow({ option, from, to }) {
  const styles = useStyles();
  const mustChooseAgain = !to && option.kind === 'select' && isOptionRequired(option);
  return (
    <Stack gap="xxs">
      <Text variant="caption" color="secondary">
        {option.name}
      </Text>
      {from && (
        <Text color="secondary" style={styles.previous}>
          {from.label}
        </Text>
      )}
      <Row gap="sm">
        <Icon name={from ? 'arrow-forward' : 'add'} size={16} color="primary" />
        <Text variant="bodyStrong" color={mustChooseAgain ? 'warning' : 'text'}>
          {to?.label ?? (mustChooseAgain ? 'You choose again' : 'Removed')}
        </Text>
      </Row>
    </Stack>
  );
}

function SwitchPreview({ editor, choice, onClose }) {
  const styles = useStyles();
  const { product, selections } = editor;
  const plan = useMemo(() => planSwitch(product, selections, choice.id), [product, selections, choice]);
  if (!plan) return <Notice tone="warning" message="No combination of options allows this at the moment." />;

  const requirements = resolveSelections(product, plan.selections).problems.filter(
    ({ code }) => code === 'requirement',
  );
  const applySwitch = () => {
    editor.actions.setSelections(plan.selections);
    onClose();
  };
  return (
    <>
      <Text color="secondary">{editor.explainChoice(choice.id).message}</Text>
      <Stack style={styles.changes}>
        <ChangeRow {...plan.requestedChange} />
        {plan.changes.map((change) => (
          <ChangeRow key={(change.from ?? change.to).id} {...change} />
        ))}
        {plan.priceDifferencePence !== null && (
          <>
            <Divider />
            <DetailRow
              label="Difference ex VAT"
              value={formatPriceDelta(product, plan.priceDifferencePence) ?? 'None'}
            />
          </>
        )}
      </Stack>
      {requirements.length > 0 && <Notice message={requirements.map(({ message }) => message).join(' ')} />}
      <Button label="Make these changes" onPress={applySwitch} />
      <Button label="Keep my choices" variant="text" onPress={onClose} />
    </>
  );
}

/** Previews the fewest changes that allow the editor's `switchTarget`, and applies them on confirmation. */
export function SwitchSheet({ editor }) {
  const { product, switchTarget } = editor;
  // A refetch can replace the option while its sheet is open.
  if (!product.options.includes(switchTarget?.option)) return null;
  const closeSheet = () => editor.actions.setSwitchTarget(null);
  return (
    <Sheet isOpen title={`Switch to “${switchTarget.choice.label}”?`} onClose={closeSheet}>
      <SwitchPreview editor={editor} {...switchTarget} onClose={closeSheet} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  changes: { padding: spacing.lg, borderRadius: radii.field, backgroundColor: colors.background },
  previous: { textDecorationLine: 'line-through' },
}));
