import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { useState } from 'react';
import { needsReplacement, useRemoveCardMutation, useUpdateCardMutation } from '../../api/cards.js';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { showError, showPrompt, showToast } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';
import { NicknameSheet } from './NicknameSheet.js';

function ActionTile({ icon, tone, label, isDisabled, onPress }) {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={useStyles().tile}>
      <IconDisc name={icon} tone={isDisabled ? 'secondary' : tone} size={50} />
      <Text
        variant="captionStrong"
        color={isDisabled ? 'secondary' : 'text'}
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

function confirmRemoval(card, siteNames) {
  const siteNote = siteNames ? ` You'll need to choose another card for ${siteNames}.` : '';
  return showPrompt({
    icon: 'trash-outline',
    tone: 'danger',
    title: 'Remove this card?',
    message: `${formatCardName(card)} will no longer be offered at checkout.${siteNote} Refunds for past orders still reach it.`,
    confirmLabel: 'Remove card',
    cancelLabel: 'Keep it',
  });
}

export function CardActions({ card, siteNames, isBusy, onReplace }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isRenaming, setIsRenaming] = useState(false);
  const updateMutation = useUpdateCardMutation();
  const removeMutation = useRemoveCardMutation();
  const isDisabled = !isOnline || isBusy || updateMutation.isPending || removeMutation.isPending;

  const makeDefault = () =>
    updateMutation.mutateAsync({ id: card.id, isDefault: true }).then(
      () => showToast('Default card changed'),
      (error) => showError("We couldn't change your default", error),
    );
  const removeCard = async () => {
    if (!(await confirmRemoval(card, siteNames))) return;
    await removeMutation.mutateAsync(card.id).then(
      () => showToast('Card removed'),
      (error) => showError("We couldn't remove that card", error),
    );
  };
  return (
    <Card style={styles.tiles}>
      <ActionTile
        icon="star-outline"
        tone="warning"
        label="Make default"
        isDisabled={isDisabled || card.isDefault || needsReplacement(card)}
        onPress={makeDefault}
      />
      <ActionTile
        icon="create-outline"
        label="Rename"
        isDisabled={isDisabled}
        onPress={() => setIsRenaming(true)}
      />
      <ActionTile
        icon="swap-horizontal"
        tone="info"
        label="Replace"
        isDisabled={isDisabled}
        onPress={onReplace}
      />
      <ActionTile
        icon="trash-outline"
        tone="danger"
        label="Remove"
        isDisabled={isDisabled}
        onPress={removeCard}
      />
      <NicknameSheet card={card} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
