import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { layoutStyles } from '../../theme/layoutStyles';

/** FlashList's default on a phone, in dp. Stating it makes the benchmarks render as many rows. */
const DRAW_DISTANCE = 250;
const KEEP_SCROLL_OFFSET = { disabled: true };

interface AppListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value, such as a search text, changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list with the screen's padding. Rows are recycled, so they must hold no state. */
export function AppList<Item>({ scrollResetKey, ...listProps }: AppListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={layoutStyles.listContent}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible row, which hides rows that a new filter adds above it.
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
