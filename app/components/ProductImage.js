import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../api/client.js';
import { useImageRetry } from '../hooks/useImageRetry.js';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';

/** Lists the addresses of an image, best first. Lists have usually cached the card size of a full image. */
function listSources(url, size) {
  if (!url) return [];
  if (!url.startsWith('/')) return [url];
  return (size === 'full' ? ['full', 'card'] : [size]).map((name) => resolveApiUrl(`${url}?size=${name}`));
}

/**
 * A whole image on a tinted tile, which `style` sizes. A missing or failed image shows an icon.
 * `size` selects the stored variant: thumbnail (200 px), card (520 px) or full (1,200 px).
 */
export function ProductImage({ url, size = 'thumbnail', label = '', style }) {
  const styles = useStyles();
  const { sources, isRetrying, handlers } = useImageRetry(listSources(url, size));
  const [source, placeholder] = sources;
  // The icon stays during a retry, so that an image that keeps failing does not flicker.
  const hasIcon = !source || (isRetrying && !placeholder);
  const image = source && (
    <Image
      {...handlers}
      source={source}
      placeholder={placeholder}
      recyclingKey={url}
      accessibilityLabel={label}
      contentFit="contain"
      placeholderContentFit="contain"
      style={hasIcon ? StyleSheet.absoluteFill : [styles.tile, style]}
    />
  );
  if (!hasIcon) return image;
  return (
    <View style={[styles.tile, styles.iconTile, style]}>
      <Icon name="restaurant-outline" size={size === 'thumbnail' ? 26 : 40} color="brand" />
      {image}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.imageBackground },
  iconTile: { alignItems: 'center', justifyContent: 'center' },
}));
