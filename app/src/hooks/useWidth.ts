import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out, and the `onLayout` that reads it. */
export const useWidth = () => {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A screen that another covers may be laid out at no size.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }, []);
  return [width, onLayout] as const;
};
