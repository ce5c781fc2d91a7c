import { Banner } from '../../../components/ui';
import { getEffectiveEntries } from '../../../domain/diary';
import { isDailyPreTripDue } from '../../../domain/shift';
import { useClockSelector } from '../../../hooks/useClock';
import { useDiary } from '../../../hooks/useDiary';
import { useOpenInspection } from '../inspection/useOpenInspection';

export function DailyPreTripNotice({ overview, assignment }) {
  const { data: diary } = useDiary();
  const openInspection = useOpenInspection({ overview, assignment });
  const { shift } = assignment;
  const effectiveEntries = diary ? getEffectiveEntries(diary.entries) : null;
  const isDue = useClockSelector(
    (now) =>
      effectiveEntries !== null && isDailyPreTripDue({ overview, shift, effectiveEntries, now }),
  );
  if (!isDue) return null;
  return (
    <Banner
      tone="warning"
      icon="clipboard-check-outline"
      message="A new work day needs a new pre-trip."
      action={{ label: 'Start pre-trip', onPress: () => openInspection('pre') }}
    />
  );
}
