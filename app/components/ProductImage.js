import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { resolveApiUrl } from '../api/client.js';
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
  const [failedSources, setFailedSources] = useState([]);
  const [source, placeholder] = listSources(url, size).filter((address) => !failedSources.includes(address));
  const hasFailed = failedSources.length > 0;
  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe((isOnline) => isOnline && setFailedSources([]));
  }, [hasFailed]);
  return (
    <View style={[styles.tile, style]}>
      {source ? (
        <Image
          source={source}
          placeholder={placeholder}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit="contain"
          placeholderContentFit="contain"
          onError={() => setFailedSources([...failedSources, source])}
          style={styles.image}
        />
      ) : (
        <Icon name="restaurant-outline" size={size === 'thumbnail' ? 26 : 40} color="brand" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.imageBackground,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
