import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { resolveApiUrl } from '../api/client.js';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';

/**
 * A whole picture on a tinted tile, which `style` sizes. A missing or failed picture shows an icon.
 * `size` selects the stored variant: thumbnail (200 px), card (520 px) or full (1,200 px).
 */
export function ProductImage({ url, size = 'thumbnail', label = '', style }) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.tile, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={url.startsWith('/') ? resolveApiUrl(`${url}?size=${size}`) : url}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit="contain"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon name="restaurant-outline" size={size === 'thumbnail' ? 26 : 48} color="brand" />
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
