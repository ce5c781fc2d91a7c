import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isDailyPreTripDue } from '../../../domain/shift';
import { useClockSelector } from '../../../hooks/useClock';
import { useOpenInspection } from '../inspection/useOpenInspection';

export function DailyPreTripNotice({ overview, assignment }) {
  const { timeZone } = useUser();
  const openInspection = useOpenInspection({ overview, assignment });
  const { shift } = assignment;
  const isDue = useClockSelector((now) => isDailyPreTripDue({ overview, shift, now, timeZone }));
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
