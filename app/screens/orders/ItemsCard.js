import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card } from '../../components/Card.js';
import { LineItem } from '../../components/LineItem.js';
import { Divider } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { buildProductParams } from '../../hooks/useEditOptions.js';

export function ItemsCard({ lines }) {
  const { navigate } = useNavigation();
  return (
    <Card title="Items">
      {lines.map((line, index) => (
        <Fragment key={line.lineId}>
          {index > 0 && <Divider />}
          <LineItem line={line} role="link" onPress={() => navigate('Product', buildProductParams(line))}>
            <Text variant="captionStrong" color="primary">
              View product
            </Text>
          </LineItem>
        </Fragment>
      ))}
    </Card>
  );
}
