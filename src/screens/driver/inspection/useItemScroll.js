import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// Leaves the answer just given in view above the current item.
const PREVIOUS_ANSWER_HEIGHT = 84;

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
      const y = Math.max(0, offset - PREVIOUS_ANSWER_HEIGHT);
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    },
    [isReducedMotion],
  );

  useEffect(() => scrollToItem(currentCode), [currentCode, scrollToItem]);

  return { scrollRef, recordOffset, scrollToItem };
}
