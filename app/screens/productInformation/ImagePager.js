import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { ProductImage } from '../../components/ProductImage.js';

/** Fills its parent with one picture at a time. A swipe reports `onIndexChange`; a new `index` or width scrolls. */
export function ImagePager({ images, title, index, onIndexChange, onPress }) {
  const scrollRef = useRef(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const positionRef = useRef({ index: 0, width: 0 });

  const showPage = () => {
    positionRef.current = { index, width };
    scrollRef.current.scrollTo({ x: index * width, animated: false });
  };
  useEffect(() => {
    // An index that came from a swipe is already on screen, and scrolling to it would interrupt the gesture.
    if (positionRef.current.index !== index) showPage();
  });

  const reportPage = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const isResizing = width === 0 || Math.abs(layoutMeasurement.width - positionRef.current.width) > 1;
    if (isResizing) return;
    const pageIndex = Math.min(Math.max(Math.round(contentOffset.x / width), 0), images.length - 1);
    positionRef.current.index = pageIndex;
    onIndexChange(pageIndex);
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onContentSizeChange={showPage}
      onScroll={reportPage}
    >
      {images.map((url, imageIndex) => (
        <Pressable key={imageIndex} accessible={false} tabIndex={-1} onPress={onPress}>
          <ProductImage
            url={url}
            size="full"
            label={`${title}, picture ${imageIndex + 1} of ${images.length}`}
            style={{ width, height }}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}
