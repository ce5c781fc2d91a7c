import { OfflineSessionBanner } from '../../../components/OfflineSessionBanner';
import { SyncStatusPill } from '../../../components/SyncStatusPill';
import { Header, QueryState, Screen, Skeleton, Stack } from '../../../components/ui';
import { isDraftFor } from '../../../domain/inspectionDraft';
import { getInspectionTarget } from '../../../domain/shift';
import { useAssignmentState, useDriverOverview } from '../../../hooks/useDriverOverview';
import { useDriverRunSheets } from '../../../hooks/useDriverRunSheets';
import { useDraftSelector } from '../../../hooks/useInspectionDraft';
import { DutyPanel } from '../fatigue/DutyPanel';
import { RestRequiredNotice } from '../fatigue/FatigueNotices';
import { NotificationNotice } from '../fatigue/NotificationNotice';
import { DraftCard } from '../inspection/DraftCard';
import { RunSheetNotices } from '../runSheet/RunSheetNotices';
import { TrackingNotice } from '../tracking/TrackingNotice';
import { ActiveShiftCard } from './ActiveShiftCard';
import { CurrentStopCard } from './CurrentStopCard';
import { DailyPreTripNotice } from './DailyPreTripNotice';
import { DriverAlerts } from './DriverAlerts';
import { Greeting } from './Greeting';
import { NoShiftCard } from './NoShiftCard';
import { OutOfServiceNotice } from './OutOfServiceNotice';
import { PreTripGateCard } from './PreTripGateCard';
import { SecondaryLinks } from './SecondaryLinks';
import { Shortcuts } from './Shortcuts';

function HomeSkeleton() {
  return (
    <Stack>
      <Skeleton width="55%" height={44} />
      <Skeleton height={340} />
      <Skeleton height={88} />
    </Stack>
  );
}

function HomeContent({ overview }) {
  const { assignment, gate } = useAssignmentState(overview);
  const { isActive, swap, vehicles } = assignment;
  const isAtGate = Boolean(swap) || (!isActive && vehicles.length > 0);
  const isUnderWay = isActive && !swap;
  const preTripTarget = getInspectionTarget({ overview, assignment, kind: 'pre' });
  const isGateDraft = useDraftSelector(
    (draft) =>
      draft !== null &&
      isAtGate &&
      gate.status === 'pre_trip_missing' &&
      isDraftFor(draft, { kind: 'pre', ...preTripTarget }),
  );

  return (
    <>
      {isUnderWay ? <OutOfServiceNotice vehicles={vehicles} /> : null}
      {isActive ? null : <Greeting shift={assignment.shift} />}
      <DutyPanel isOnShift={isActive} />
      {isActive ? null : <RestRequiredNotice />}
      {isGateDraft ? null : <DraftCard />}
      {isAtGate ? (
        <PreTripGateCard
          overview={overview}
          assignment={assignment}
          gate={gate}
          hasDraft={isGateDraft}
        />
      ) : null}
      {isUnderWay ? <DailyPreTripNotice overview={overview} assignment={assignment} /> : null}
      {vehicles.length === 0 ? <NoShiftCard overview={overview} assignment={assignment} /> : null}
      <RunSheetNotices />
      <CurrentStopCard />
      {isActive ? <TrackingNotice /> : null}
      <Shortcuts />
      {isUnderWay ? <ActiveShiftCard overview={overview} assignment={assignment} /> : null}
      <NotificationNotice />
      <DriverAlerts alerts={overview.alerts} />
      <SecondaryLinks />
    </>
  );
}

export function HomeScreen() {
  const query = useDriverOverview();
  const runSheetQuery = useDriverRunSheets();
  const refresh = () => Promise.all([query.refetch(), runSheetQuery.refetch()]);
  return (
    <Screen header={<Header isBrand trailing={<SyncStatusPill />} />} onRefresh={refresh}>
      <OfflineSessionBanner />
      {query.data ? (
        <HomeContent overview={query.data} />
      ) : (
        <QueryState query={query} skeleton={<HomeSkeleton />} />
      )}
    </Screen>
  );
}
