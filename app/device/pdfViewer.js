/**
 * On Android, detaching a PDF view closes its document under the rendering thread, which crashes the process
 * (wonday/react-native-pdf#1041). So there the view belongs to PdfOverlay, outside the navigator. Leaving a document
 * only hides it, and it is idle when the next document replaces it.
 */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { create } from 'zustand';

/** `view` is the element that the viewer `ownerId` supplied, and `frame` is that viewer's rectangle. */
const useOverlayStore = create(() => ({ view: null, frame: null, ownerId: null, focusedId: null }));

function InlineViewer({ fileUri, onError, style }) {
  return <Pdf source={{ uri: fileUri }} trustAllCerts={false} onError={onError} style={style} />;
}

/** Reserves the document's rectangle on the screen, for PdfOverlay to fill. */
function OverlaidViewer(props) {
  const viewerId = useId();
  const placeholderRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      useOverlayStore.setState({ focusedId: viewerId });
      return () => useOverlayStore.setState({ focusedId: null });
    }, [viewerId]),
  );
  const publishFrame = () =>
    placeholderRef.current.measure((x, y, width, height, left, top) =>
      useOverlayStore.setState(({ view, ownerId }) => ({
        view: ownerId === viewerId ? view : <InlineViewer key={viewerId} {...props} />,
        frame: { left, top, width, height },
        ownerId: viewerId,
      })),
    );
  return <View ref={placeholderRef} testID="pdf-placeholder" onLayout={publishFrame} style={props.style} />;
}

export const PdfViewer = Platform.OS === 'android' ? OverlaidViewer : InlineViewer;

export function PdfOverlay() {
  const { view, frame, ownerId, focusedId } = useOverlayStore();
  if (!view) return null;
  const isHidden = ownerId !== focusedId;
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.overlay, frame, isHidden && styles.hidden]}
    >
      {view}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
