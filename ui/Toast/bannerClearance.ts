import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** The lower edge of each mounted header that shows a banner, measured from the safe area. */
const useHeaderHeightsStore = create<Record<string, number>>(() => ({}));

/** Returns the `onLayout` of a screen's header, which keeps toasts below it while `hasBanner`. */
export function useBannerClearance(hasBanner: boolean): (event: LayoutChangeEvent) => void {
  const id = useId();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!hasBanner) return;
    useHeaderHeightsStore.setState({ [id]: height });
    return () => useHeaderHeightsStore.setState(({ [id]: _height, ...heights }) => heights, true);
  }, [hasBanner, height, id]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

/** Returns 0 while no screen shows a banner. */
export function useBannerBottom(): number {
  return useHeaderHeightsStore((heights) => Math.max(0, ...Object.values(heights)));
}
