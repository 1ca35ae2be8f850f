import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { ProductImage } from '../../../components/ProductImage.js';

function Pages({ width, height, images, title, index, onIndexChange, onPress }) {
  const scrollRef = useRef(null);
  const positionRef = useRef({ index: 0, width });

  const showPage = () => {
    positionRef.current = { index, width };
    scrollRef.current.scrollTo({ x: index * width, animated: false });
  };
  useEffect(() => {
    // An index that came from a swipe is already on screen, and scrolling to it would interrupt the gesture.
    if (positionRef.current.index !== index) showPage();
  });

  const reportPage = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const isResizing = Math.abs(layoutMeasurement.width - positionRef.current.width) > 1;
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
      onContentSizeChange={showPage}
      onScroll={reportPage}
    >
      {images.map((url, imageIndex) => (
        <Pressable key={url} accessible={false} tabIndex={-1} onPress={onPress}>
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

/** Fills its parent with one image at a time. A swipe reports `onIndexChange`; a new `index` or width scrolls. */
export function ImagePager(props) {
  const frameRef = useRef(null);
  const [size, setSize] = useState(null);
  // onLayout alone would leave the first frame without an image.
  useLayoutEffect(() => setSize(frameRef.current.getBoundingClientRect?.()), []);
  return (
    <View
      ref={frameRef}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={{ flex: 1 }}
    >
      {size?.width > 0 && <Pages width={size.width} height={size.height} {...props} />}
    </View>
  );
}
