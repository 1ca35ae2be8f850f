import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics.js';
import { createStyles } from '../theme/theme.js';
import { IconButton } from './IconButton.js';
import { Row, Stack } from './Stack.js';
import { Heading } from './Text.js';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_RATIO = 0.88;
// The library presents its containers to screen readers as sliders, which hides their content.
const UNLABELLED_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNLABELLED_PROPS}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function OpenSheet({ title, label = title, onClose, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet.present();
    return () => sheet.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...UNLABELLED_PROPS}
      // After an unmount the ref is null: the owner closed the sheet and needs no callback.
      onDismiss={() => sheetRef.current && onClose()}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
        >
          {Boolean(title) && (
            <Row isSpread>
              <Heading variant="title">{title}</Heading>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          )}
          {children}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A modal bottom sheet that fits its content and scrolls. `title` adds a header; without one, give `label`.
 * The content renders at the root of the app, outside the screen's route.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors, radii }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg },
}));
