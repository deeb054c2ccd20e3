import { useCallback, useEffect, useRef, useState, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** A list lays out every row on its way. Past this many, that takes long enough to be seen. */
const FAR_ROWS = 80;
const LEAD_IN_ROWS = 20;

interface FollowedRow<Item> {
  /** The row that the list must begin with. It begins anew near a row that is far off. */
  first: number;
  listProps: Partial<FlatListProps<Item>> & { ref: Ref<FlatList<Item>> };
  /** Follows again after the reader has scrolled away. */
  resume(): void;
  showFromStart(): void;
}

/** Keeps a list's row in view until the reader scrolls for themselves. Rows may be of any height. */
export function useFollowedRow<Item>(row: number): FollowedRow<Item> {
  const list = useRef<FlatList<Item>>(null);
  const isFollowing = useRef(true);
  const isOnItsWay = useRef(false);
  const [first, setFirst] = useState(0);
  const [layouts, setLayouts] = useState(0);

  const follow = useCallback(() => {
    isOnItsWay.current = false;
    if (!isFollowing.current) return;
    if (row < first) setFirst(0);
    else list.current?.scrollToIndex({ index: row - first, viewPosition: 0.3 });
  }, [row, first]);
  useEffect(follow, [follow, layouts]);

  return {
    first,
    resume: useCallback(() => void (isFollowing.current = true), []),
    showFromStart() {
      isFollowing.current = false;
      setFirst(0);
    },
    listProps: {
      ref: list,
      initialNumToRender: LEAD_IN_ROWS + 10,
      onScrollBeginDrag: () => void (isFollowing.current = false),
      // When the phone turns, rows report their new places just after the list does.
      onLayout: () => void requestAnimationFrame(() => setLayouts((count) => count + 1)),
      // The row has no known place yet. Heading for it lays out more rows, and we try again.
      onScrollToIndexFailed({ index, highestMeasuredFrameIndex, averageItemLength }) {
        if (index - highestMeasuredFrameIndex > FAR_ROWS) return setFirst(row - LEAD_IN_ROWS);
        isOnItsWay.current = true;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      },
      onContentSizeChange() {
        if (isOnItsWay.current) follow();
      },
    },
  };
}
