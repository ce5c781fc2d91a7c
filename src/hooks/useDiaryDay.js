import { useMemo } from 'react';
import { buildDiaryDay } from '../domain/diaryDay';
import { useNow } from './useClock';

export function useDiaryDay(diary, dayKey) {
  const now = useNow();
  return useMemo(() => buildDiaryDay({ diary, dayKey, now }), [diary, dayKey, now]);
}
