import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Platform,
  ScrollView,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** For the label above an input, and the hint or error below it. */
const MARGIN = 32;

/**
 * Keeps the focused input in view as the keyboard takes room. Android's own
 * scroll view does that; on iOS a multi-line input would stay out of sight.
 */
export function FieldScrollView({ ref, ...props }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const input = useRef<HostInstance>(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  function reveal(): void {
    const frame = scroll.current?.getNativeScrollRef();
    if (!frame || !shown.current.height) return;
    input.current?.measureLayout(frame, (_left, top, _width, height) => {
      const least = top + height + MARGIN - shown.current.height;
      const most = top - MARGIN;
      // If it can't all be shown, its end is where people type.
      const y = Math.max(0, least, Math.min(most, shown.current.top));
      if (y !== shown.current.top) scroll.current?.scrollTo({ y });
    });
  }

  const following: ScrollViewProps = {
    onFocus(event) {
      // From a sheet it would reach the screen behind too.
      event.stopPropagation();
      input.current = event.target;
      reveal();
    },
    onBlur({ target }) {
      if (input.current === target) input.current = null;
    },
    onLayout({ nativeEvent }) {
      shown.current.height = nativeEvent.layout.height;
      reveal();
    },
    onScroll({ nativeEvent }) {
      shown.current.top = nativeEvent.contentOffset.y;
    },
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && following)}
      {...props}
    />
  );
}
