import { Image } from 'expo-image';
import { useMemo } from 'react';
import { View } from 'react-native';
import { getUploadSource } from '../../api/uploads.js';
import { Icon } from '../../components/Icon.js';
import { createStyles } from '../../theme/theme.js';

/** Shows the upload `photoKey`, or else the device's file `uri`, over an icon that stays if neither loads. */
export function PhotoThumbnail({ photoKey, uri, label = '', size }) {
  const styles = useStyles();
  const source = useMemo(() => (photoKey ? getUploadSource(photoKey) : { uri }), [photoKey, uri]);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name="image-outline" size={24} color="brand" />
      <Image source={source} accessibilityLabel={label} cachePolicy="memory" style={styles.image} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.imageBackground,
    overflow: 'hidden',
  },
  image: { position: 'absolute', inset: 0 },
}));
