import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// Leaves the item just answered in view above the current one.
const PREVIOUS_ITEM_HEIGHT = 168;

/** Scrolls the checklist to currentCode whenever it changes. */
export function useItemScroll(currentCode) {
  const scrollRef = useRef(null);
  const offsetsByCode = useRef({});
  const isReducedMotion = useReducedMotion();

  const recordOffset = useCallback((code, offset) => {
    offsetsByCode.current[code] = offset;
  }, []);

  const scrollToItem = useCallback(
    (code) => {
      const offset = offsetsByCode.current[code];
      if (offset === undefined) return;
      const y = Math.max(0, offset - PREVIOUS_ITEM_HEIGHT);
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    },
    [isReducedMotion],
  );

  useEffect(() => scrollToItem(currentCode), [currentCode, scrollToItem]);

  return { scrollRef, recordOffset, scrollToItem };
}
