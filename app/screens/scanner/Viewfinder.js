import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'upc_a', 'code128'] };

function ActiveCamera({ onScan, style }) {
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return <Notice tone="warning" message="The camera didn't start. You can type the code instead." />;
  return (
    <View style={style}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={onScan}
        onMountError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.target} />
      <View style={styles.hint}>
        <Text variant="captionStrong" color="onBrand" isCentered>
          Line up the barcode
        </Text>
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        color={isTorchOn ? 'primary' : 'text'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

/** Runs the camera and its torch only while the screen has focus. */
export function Viewfinder({ onScan }) {
  const styles = useStyles();
  const style = [styles.frame, useLayout().isShort && styles.shortFrame];
  return useIsFocused() ? <ActiveCamera onScan={onScan} style={style} /> : <View style={style} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.onAccent,
  },
  shortFrame: { aspectRatio: 2 },
  target: {
    width: '80%',
    height: '44%',
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.accent,
    // The shadow's spread dims everything outside the target.
    boxShadow: `0 0 0 ${sizes.narrowContent / 2}px ${colors.scrim}`,
  },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.scrim,
  },
  torchButton: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
