import {
  DiaryConfirmationCard,
  DiaryDayCard,
  DiaryEntryList,
  DiaryLegalNotice,
} from '../../../components/diary';
import { Banner, Card, Section } from '../../../components/ui';
import { WorkTimeLeftBars } from '../../../components/WorkTimeLeftBars';
import { useBreaches } from '../../../hooks/useFleetFatigue';
import { isNetworkError } from '../../../utils/errorMessages';
import { BreachSection } from './BreachSection';

const LATEST_BREACH_COUNT = 5;

/** fatigue is given only for today. */
export function DriverDay({ diary, dayKey, fatigue, onChangeDay }) {
  const driverId = diary.driver.id;
  const dayBreaches = useBreaches({ driverId, from: dayKey, to: dayKey });
  const latestBreaches = useBreaches({ driverId, limit: LATEST_BREACH_COUNT });
  // The previous day's items stay in the list while the next day loads.
  const isOnDay = (breach) => breach.day === dayKey;
  // The diary's own banner already says that there is no signal.
  const isOfflineWithCopy =
    dayBreaches.query.isRefetchError && isNetworkError(dayBreaches.query.error);

  return (
    <>
      <DiaryDayCard
        diary={diary}
        dayKey={dayKey}
        restDueAt={fatigue?.state?.restDueAt}
        onChangeDay={onChangeDay}
      />
      {dayBreaches.query.error && !isOfflineWithCopy ? (
        <Banner
          tone="warning"
          message="Could not check this day for possible breaches."
          action={{ label: 'Try again', onPress: dayBreaches.query.refetch }}
        />
      ) : null}
      <BreachSection title="Possible breaches" breaches={dayBreaches.items.filter(isOnDay)} />
      <Section title="Entries" isCompact>
        <DiaryEntryList diary={diary} dayKey={dayKey} />
        <DiaryConfirmationCard diary={diary} dayKey={dayKey} />
      </Section>
      {fatigue?.state ? (
        <Section title="Work time left" isCompact>
          <Card>
            <WorkTimeLeftBars limits={fatigue.limits} />
          </Card>
        </Section>
      ) : null}
      <BreachSection
        title="Latest possible breaches on other days"
        breaches={latestBreaches.items.filter((breach) => !isOnDay(breach))}
        onOpenDay={onChangeDay}
      />
      <DiaryLegalNotice />
    </>
  );
}
