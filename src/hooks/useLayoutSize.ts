import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the `onLayout` that measures it. A hidden view keeps its last size. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, onLayout] as const;
}
