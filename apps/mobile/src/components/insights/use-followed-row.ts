import { useCallback, useEffect, useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

interface FollowedRow<Item> {
  listProps: Partial<FlatListProps<Item>> & { ref: Ref<FlatList<Item>> };
  /** Follows again after the reader has scrolled away. */
  resume(): void;
}

/** Keeps a list's row in view until the reader scrolls for themselves. Rows may be of any height. */
export function useFollowedRow<Item>(index: number): FollowedRow<Item> {
  const list = useRef<FlatList<Item>>(null);
  const isFollowing = useRef(true);
  const isOnItsWay = useRef(false);

  const follow = useCallback(() => {
    isOnItsWay.current = false;
    if (isFollowing.current && index >= 0)
      list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [index]);
  useEffect(follow, [follow]);

  return {
    resume: useCallback(() => void (isFollowing.current = true), []),
    listProps: {
      ref: list,
      // When the phone turns, rows report their new places just after the list does.
      onLayout: () => void requestAnimationFrame(follow),
      onScrollBeginDrag: () => void (isFollowing.current = false),
      // A far row has no known place yet. Heading for it lays out more rows, and we try again.
      onScrollToIndexFailed({ averageItemLength }) {
        isOnItsWay.current = true;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      },
      onContentSizeChange() {
        if (isOnItsWay.current) follow();
      },
    },
  };
}
