import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card } from '../../components/Card.js';
import { LineItem } from '../../components/LineItem.js';
import { Divider } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

export function ItemsCard({ lines }) {
  const { navigate } = useNavigation();
  return (
    <Card title="Items">
      {lines.map((line, index) => (
        <Fragment key={line.lineId}>
          {index > 0 && <Divider />}
          <Touchable role="link" onPress={() => navigate('Product', { productId: line.productId })}>
            <LineItem line={line}>
              <Text variant="captionStrong" color="primary">
                View product
              </Text>
            </LineItem>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
