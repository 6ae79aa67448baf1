import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

const NEAR_END = 60;

export interface StayAtEnd<Item> {
  listProps: ScrollViewProps & { ref: RefObject<FlatList<Item> | null> };
  goToEnd(): void;
}

/** Keeps a reader who is at the end of a list there, as it grows or the keyboard rises. */
export function useStayAtEnd<Item>(): StayAtEnd<Item> {
  const list = useRef<FlatList<Item>>(null);
  const place = useRef({ isAtEnd: false, offset: 0, height: 0 });

  function keepUp(): void {
    const { isAtEnd, height } = place.current;
    if (isAtEnd)
      list.current?.scrollToOffset({ offset: height, animated: false });
  }

  return {
    goToEnd() {
      place.current.isAtEnd = true;
      keepUp();
    },
    listProps: {
      ref: list,
      onLayout: keepUp,
      onContentSizeChange(_width, height) {
        place.current.height = height;
        keepUp();
      },
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const offset = contentOffset.y;
        const below = contentSize.height - layoutMeasurement.height - offset;
        if (offset > 0 && below < NEAR_END) place.current.isAtEnd = true;
        else if (offset < place.current.offset) place.current.isAtEnd = false;
        place.current.offset = offset;
      },
    },
  };
}
