import { pluralizeNoun } from '@hobandhatch/domain/platform/wording.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useCompatibleProductsQuery } from '../../../api/catalogue.js';
import { InlineAction } from '../../../components/InlineAction.js';
import { createStyles } from '../../../theme/theme.js';

/** Opens the spares for a model, or the models that a spare fits. It is absent until some are known to exist. */
export const SparesLink = memo(({ productId, type }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useCompatibleProductsQuery({ id: productId, type }).data?.totalCount;
  if (!count) return null;
  const label =
    type === 'spare'
      ? `Fits ${count} ${pluralizeNoun('model', count)}`
      : `${count} ${pluralizeNoun('spare', count)}`;
  return (
    <View style={styles.link}>
      <InlineAction
        role="link"
        icon="build-outline"
        label={label}
        onPress={() => navigation.navigate('CompatibleProducts', { productId, type })}
      />
    </View>
  );
});

// The link takes no more height than a line of text, so nothing moves when it arrives.
const useStyles = createStyles(({ spacing }) => ({
  link: { marginTop: -spacing.md, marginBottom: -spacing.xs },
}));
