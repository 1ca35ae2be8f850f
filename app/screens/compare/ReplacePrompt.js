import { Button } from '../../components/Button.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Sheet } from '../../components/Sheet.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { sizes } from '../../theme/metrics.js';

export function ReplacePrompt({ isOpen, items, newTitle, onReplace, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Replace a product?" onClose={onClose}>
      <Text color="secondary">
        {`You can compare up to ${items.length} products. Choose one to replace with ${newTitle}.`}
      </Text>
      {items.map((item) => (
        <Row key={item.id}>
          <ProductImage url={item.imageUrl} style={{ width: sizes.field, height: sizes.field }} />
          <Stack isFlexible>
            <Text variant="bodyStrong" numberOfLines={5}>
              {item.title}
            </Text>
          </Stack>
          <Button
            label="Replace"
            aria-label={`Replace ${item.title}`}
            variant="tinted"
            isCompact
            onPress={() => onReplace(item)}
          />
        </Row>
      ))}
      <Button label="Keep these" variant="text" onPress={onClose} />
    </Sheet>
  );
}
