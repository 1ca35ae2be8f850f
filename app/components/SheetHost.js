import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetStore } from '../stores/sheetStore.js';
import { spacing } from '../theme/metrics.js';
import { createStyles } from '../theme/theme.js';
import { AccessibilityLayer } from './AccessibilityLayer.js';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { Heading } from './Text.js';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_RATIO = 0.88;
const FULL_HEIGHT_SNAP_POINTS = [`${100 * MAX_HEIGHT_RATIO}%`];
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

function SheetContent({ title, footer, onClose, children, ...layerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialogProps = { ...layerProps, role: 'dialog', 'aria-modal': true, onAccessibilityEscape: onClose };
  const header = Boolean(title) && (
    <Row isSpread style={footer && styles.fixedHeader}>
      <Heading variant="title">{title}</Heading>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
  if (footer) {
    return (
      <AccessibilityLayer {...dialogProps} style={styles.frame}>
        {header}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
        <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
      </AccessibilityLayer>
    );
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <AccessibilityLayer
        {...dialogProps}
        style={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
      >
        {header}
        {children}
      </AccessibilityLayer>
    </BottomSheetScrollView>
  );
}

function SheetModal({ sheetId, title, label, footer, onClose, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    // The library avoids the keyboard only for an input inside the sheet.
    Keyboard.dismiss();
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
      enableDynamicSizing={!footer}
      snapPoints={footer && FULL_HEIGHT_SNAP_POINTS}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <SheetContent sheetId={sheetId} aria-label={label} title={title} footer={footer} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

/** Renders the open Sheets. The sheet library and Reanimated are not evaluated until the first one opens. */
export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  if (!sheets) return null;
  return (
    <BottomSheetModalProvider>
      {Object.entries(sheets).map(([sheetId, props]) => (
        <SheetModal key={sheetId} sheetId={sheetId} {...props} />
      ))}
    </BottomSheetModalProvider>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  frame: { flex: 1 },
  fixedHeader: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
