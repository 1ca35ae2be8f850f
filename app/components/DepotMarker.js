import { useTheme } from '../theme/theme.js';
import { IconButton } from './IconButton.js';

/** A depot's pin on the map. `onSelectDepot` receives the depot's id. */
export function DepotMarker({ depot, isSelected, onSelectDepot }) {
  const { colors } = useTheme();
  return (
    <IconButton
      icon="storefront-outline"
      label={`${depot.name} on the map`}
      color={isSelected ? 'onPrimary' : 'primary'}
      onPress={() => onSelectDepot(depot.id)}
      style={[{ borderColor: colors.primary }, isSelected && { backgroundColor: colors.primary }]}
    />
  );
}
