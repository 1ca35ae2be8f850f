import { Button } from '../../components/Button.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';

/** A chosen address or depot with its Change button, whose accessible name is `changeLabel`. */
export function ChoiceSummary({ caption, title, description, changeLabel, onChange }) {
  return (
    <Row>
      <Stack gap="xxs" isFlexible>
        <Text variant="overline" color="secondary">
          {caption}
        </Text>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(description) && <Text>{description}</Text>}
      </Stack>
      <Button label="Change" aria-label={changeLabel} variant="tinted" isCompact onPress={onChange} />
    </Row>
  );
}
