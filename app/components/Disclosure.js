import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Disclosure({ title, body, hasDivider }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={hasDivider && styles.divided}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Text variant="bodyStrong">{title}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Touchable>
      {isExpanded && (
        <Text selectable color="secondary" style={styles.body}>
          {body}
        </Text>
      )}
    </View>
  );
}

/** Lists `items` of `{ title, body }`. Pressing a title shows or hides its body. */
export function DisclosureList({ items }) {
  return (
    <View>
      {items.map(({ title, body }, index) => (
        <Disclosure key={`${index} ${title}`} title={title} body={body} hasDivider={index > 0} />
      ))}
    </View>
  );
}

export function FaqList({ faqItems }) {
  return (
    <DisclosureList items={faqItems.map(({ question, answer }) => ({ title: question, body: answer }))} />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  divided: { borderTopWidth: 1, borderColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { paddingBottom: spacing.md },
}));
