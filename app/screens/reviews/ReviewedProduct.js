import { StyleSheet } from 'react-native';
import { ProductImage } from '../../components/ProductImage.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';

export function ReviewedProduct({ product: { title, imageUrl } }) {
  return (
    <>
      <Row>
        <ProductImage url={imageUrl} style={styles.image} />
        <Stack isFlexible>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
        </Stack>
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ image: { width: 56, height: 56 } });
