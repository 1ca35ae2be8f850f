import { Text } from '../../../components/Text.js';

/** A caption for `text`, which may be absent. */
export function HelpText({ text }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );
}
