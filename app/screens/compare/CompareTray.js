import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton.js';
import { useComparedItems } from '../../stores/compareStore.js';

/** A button for a list's toolbar, present while the tray holds a product. */
export function CompareTray() {
  const navigation = useNavigation();
  const itemCount = useComparedItems().length;
  if (itemCount === 0) return null;
  return (
    <IconButton
      label={`Compare (${itemCount})`}
      icon="git-compare-outline"
      color="primary"
      badgeCount={itemCount}
      onPress={() => navigation.navigate('Compare')}
    />
  );
}
