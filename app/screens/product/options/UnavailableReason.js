import { createContext, use, useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { InlineAction } from '../../../components/InlineAction.js';

/** Holds the editor's `explainChoice`, so that a tap renders the reasons again but not the fields around them. */
export const ExplainerContext = createContext(null);

function ReasonMessage({ choiceId }) {
  const explainChoice = use(ExplainerContext);
  return useMemo(() => explainChoice(choiceId).message, [explainChoice, choiceId]);
}

/** Lists the selections that rule out `choice`, and offers the switch. `isNamed` adds the choice's label. */
export function UnavailableReason({ option, choice, actions, isNamed, style }) {
  return (
    <View style={[useStyles().panel, style]}>
      {isNamed && <Text variant="captionStrong">{choice.label}</Text>}
      <Text variant="caption" color="secondary">
        <ReasonMessage choiceId={choice.id} />
      </Text>
      <InlineAction
        icon="swap-horizontal"
        label="Switch to this"
        aria-label={`Switch to this: ${choice.label}`}
        onPress={() => actions.setSwitchTarget({ option, choice })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.background },
}));
