import { createContext, memo, use, useMemo } from 'react';
import { View } from 'react-native';
import { InlineAction } from '../../../components/InlineAction.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

/** Holds the editor's `explainChoice`, so that a tap renders the reasons again but not the fields around them. */
export const ExplainerContext = createContext(null);

const Reason = memo(({ option, choice, actions, message, isUnsold, isNamed, style }) => {
  const styles = useStyles();
  return (
    <View style={style}>
      <Text variant="caption" color="secondary" style={!isUnsold && styles.message}>
        {isNamed && <Text variant="captionStrong">{`${choice.label}: `}</Text>}
        {message}
      </Text>
      {!isUnsold && (
        <InlineAction
          icon="swap-horizontal"
          label="Switch to this"
          aria-label={`Switch to this: ${choice.label}`}
          onPress={() => actions.setSwitchTarget({ option, choice })}
        />
      )}
    </View>
  );
});

/** Lists the selections that rule out `choice`, and offers the switch if there is one. `isNamed` adds its label. */
export function UnavailableReason({ choice, ...props }) {
  const explainChoice = use(ExplainerContext);
  const { message, isUnsold } = useMemo(() => explainChoice(choice.id), [explainChoice, choice]);
  return <Reason {...props} choice={choice} message={message} isUnsold={isUnsold} />;
}

// The margin takes back the padding of the action's touch target.
const useStyles = createStyles(({ spacing }) => ({ message: { marginBottom: -spacing.sm } }));
