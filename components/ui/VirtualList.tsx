import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { contentStyles } from './Screen';
import { useRefreshControl } from './use-refresh-control';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
}

const NO_POSITION_ANCHOR = { disabled: true };

/** The virtualized counterpart of `ScrollContent`. */
export function VirtualList<Item>({
  onRefresh,
  scrollResetKey,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={contentStyles.scrollable}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // With an anchor, a row inserted at the top would appear above the visible area.
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
