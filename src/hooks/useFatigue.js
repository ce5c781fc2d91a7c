import { createContext, useContext, useMemo } from 'react';
import { useUser } from '../context/AccountContext';
import { getEffectiveEntries } from '../domain/diary';
import { evaluateDriverFatigue } from '../domain/fatigue/driverFatigue';
import { useClock, useNow } from './useClock';
import { useDiary } from './useDiary';

const FatigueContext = createContext(null);

/** Evaluates the signed-in driver's diary at each change and once a minute, for useFatigue. */
export function FatigueProvider({ children }) {
  const { timeZone } = useUser();
  const { data: diary } = useDiary();
  const clock = useClock();
  const lastTick = useNow();

  const fatigue = useMemo(() => {
    if (!diary) return null;
    return evaluateDriverFatigue({
      entries: getEffectiveEntries(diary.entries),
      hasEarlierEntries: diary.hasEarlierEntries,
      // lastTick can be a minute older than a diary change.
      now: Math.max(lastTick, clock.now()),
      timeZone,
    });
  }, [clock, diary, lastTick, timeZone]);

  return <FatigueContext value={fatigue}>{children}</FatigueContext>;
}

/**
 * Returns evaluateDriverFatigue's result, or null until the diary's history has arrived.
 * The caller re-renders every minute, so call it in a small component.
 */
export function useFatigue() {
  return useContext(FatigueContext);
}
