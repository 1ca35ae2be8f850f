import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Touchable } from '../../../components/Touchable.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createStyles } from '../../../theme/theme.js';
import { ImagePager } from './ImagePager.js';

const GALLERY_HEIGHTS = { phone: 228, tablet: 420 };

function Thumbnails({ images, index, onIndexChange }) {
  const styles = useStyles();
  return images.map((url, imageIndex) => (
    <Touchable
      key={imageIndex}
      aria-label={`Show picture ${imageIndex + 1}`}
      aria-pressed={imageIndex === index}
      onPress={() => onIndexChange(imageIndex)}
      style={[styles.thumbnailFrame, imageIndex === index && styles.selectedFrame]}
    >
      <ProductImage url={url} style={styles.thumbnail} />
    </Touchable>
  ));
}

function FullScreenGallery({ onClose, ...pagerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label="Pictures"
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="dark" />
      <View style={[styles.fullScreen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Stack isFlexible style={styles.fullScreenContent}>
          <ImagePager {...pagerProps} />
          {pagerProps.images.length > 1 && (
            <Row gap="sm" isWrapping style={styles.thumbnailRow}>
              <Thumbnails {...pagerProps} />
            </Row>
          )}
          <IconButton icon="close" label="Close pictures" onPress={onClose} style={styles.cornerButton} />
        </Stack>
      </View>
    </Modal>
  );
}

const ProductGallery = memoizeByValue(({ images, title }) => {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [selection, setSelection] = useState(null);
  if (images.length === 0) return <ProductImage size="full" style={styles.emptyFrame} />;

  // A chosen option can put its own image first, and the gallery then returns to the start.
  const [firstUrl] = images;
  const pagerProps = {
    images,
    title,
    index: selection?.firstUrl === firstUrl ? Math.min(selection.index, images.length - 1) : 0,
    onIndexChange: (index) => setSelection({ firstUrl, index }),
  };
  const openFullScreen = () => setIsFullScreen(true);
  return (
    <View style={[styles.gallery, { height: GALLERY_HEIGHTS[isTablet ? 'tablet' : 'phone'] }]}>
      <View style={styles.frame}>
        <View style={StyleSheet.absoluteFill}>
          <ImagePager {...pagerProps} onPress={openFullScreen} />
        </View>
        <IconButton
          icon="expand-outline"
          label="Enlarge picture"
          onPress={openFullScreen}
          style={styles.cornerButton}
        />
      </View>
      {images.length > 1 && (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          style={styles.thumbnailColumn}
        >
          <Thumbnails {...pagerProps} />
        </ScrollView>
      )}
      {isFullScreen && <FullScreenGallery {...pagerProps} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
});

/** The images of `item`, a configuration of `product`, starting with that of its choices. */
export function ItemGallery({ product, item }) {
  const images = [...new Set([item.imageUrl, ...(item.variant ?? product).images])].filter(Boolean);
  return <ProductGallery images={images} title={item.title} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  gallery: { flexDirection: 'row', gap: spacing.sm },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.imageBackground,
  },
  emptyFrame: { height: 120, borderRadius: radii.card },
  cornerButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  thumbnailRow: { justifyContent: 'center' },
  thumbnailColumn: { flexGrow: 0, flexShrink: 0 },
  thumbnailFrame: {
    padding: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedFrame: { borderColor: colors.primary },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
  fullScreen: { flex: 1, backgroundColor: colors.imageBackground },
  fullScreenContent: { paddingBottom: spacing.xl },
}));
