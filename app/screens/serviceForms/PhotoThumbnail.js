import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { getUploadSource } from '../../api/uploads.js';
import { Icon } from '../../components/Icon.js';
import { createStyles } from '../../theme/theme.js';

/** Shows the device's file `uri`, or without it the upload `photoKey`, over an icon that stays if neither loads. */
export function PhotoThumbnail({ photoKey, uri, label = '', size }) {
  const styles = useStyles();
  // The system may clear the cache directory that holds a picked photo.
  const [isFileMissing, setIsFileMissing] = useState(!uri);
  const downloadKey = isFileMissing && photoKey;
  const source = useMemo(() => (downloadKey ? getUploadSource(downloadKey) : { uri }), [downloadKey, uri]);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name="image-outline" size={24} color="brand" />
      <Image
        source={source}
        accessibilityLabel={label}
        cachePolicy="memory"
        onError={() => setIsFileMissing(true)}
        style={styles.image}
      />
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
