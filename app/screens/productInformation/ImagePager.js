import { useEffect, useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { ProductImage } from '../../components/ProductImage.js';

/** Fills its parent with one picture at a time. A swipe reports `onIndexChange`; a new `index` or width scrolls. */
export function ImagePager({ images, title, index, onIndexChange, onPress }) {
  const scrollRef = useRef(null);
  const positionRef = useRef({ index: 0, width: 0 });

  const showPage = (width) => {
    positionRef.current = { index, width };
    scrollRef.current.scrollTo({ x: index * width, animated: false });
  };
  useEffect(() => {
    // An index that came from a swipe is already on screen, and scrolling to it would interrupt the gesture.
    if (positionRef.current.index !== index) showPage(positionRef.current.width);
  });

  const reportPage = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const { width } = positionRef.current;
    const isResizing = width === 0 || Math.abs(layoutMeasurement.width - width) > 1;
    if (isResizing) return;
    const pageIndex = Math.min(Math.max(Math.round(contentOffset.x / width), 0), images.length - 1);
    positionRef.current.index = pageIndex;
    if (pageIndex !== index) onIndexChange(pageIndex);
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={(contentWidth) => showPage(contentWidth / images.length)}
      onScroll={reportPage}
      // Percentages give the pictures their size in the first render.
      contentContainerStyle={{ width: `${images.length * 100}%` }}
    >
      {images.map((url, imageIndex) => (
        <Pressable key={url} accessible={false} tabIndex={-1} onPress={onPress} style={{ flex: 1 }}>
          <ProductImage
            url={url}
            size="full"
            label={`${title}, picture ${imageIndex + 1} of ${images.length}`}
            style={{ flex: 1 }}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}
