import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageControls } from './PageControls';
import { TicketCard } from './TicketCard';
import { spacing } from '../../../styles/spacing';

/** One page for each item of an order, turned by a swipe or by the buttons beneath. */
export function ItemPager({ items, selectedId, onSelect }) {
  const { width } = useWindowDimensions();
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);
  const scrollViewRef = useRef(null);
  const scrolledIndexRef = useRef(0);

  const scrollToSelection = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  // A selection that came from a swipe is already scrolling into place.
  useEffect(() => {
    if (scrolledIndexRef.current !== selectedIndex) scrollToSelection();
  }, [selectedIndex, scrollToSelection]);

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (index === scrolledIndexRef.current || !items[index]) return;
    scrolledIndexRef.current = index;
    onSelect(items[index].id);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="item-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={items.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={scrollToSelection}
        style={styles.pages}
      >
        {items.map((item, index) => (
          <View
            key={item.id}
            aria-hidden={index !== selectedIndex}
            style={[styles.page, { width }]}
          >
            <TicketCard item={item} orderItems={items} />
          </View>
        ))}
      </ScrollView>
      {items.length > 1 && (
        <PageControls
          pageCount={items.length}
          pageIndex={selectedIndex}
          onChange={(index) => onSelect(items[index].id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flexGrow: 0, marginHorizontal: -spacing.screen },
  page: { paddingHorizontal: spacing.screen },
});
