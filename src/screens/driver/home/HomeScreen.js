import { OfflineSessionBanner } from '../../../components/OfflineSessionBanner';
import { SyncStatusPill } from '../../../components/SyncStatusPill';
import {
  Card,
  Header,
  ListSkeleton,
  QueryState,
  Screen,
  Skeleton,
  Stack,
} from '../../../components/ui';
import { isDraftFor } from '../../../domain/inspectionDraft';
import { getInspectionTarget } from '../../../domain/shift';
import { isOutOfService } from '../../../domain/vehicle';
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
    <>
      <Skeleton width="55%" height={24} />
      <Skeleton width="40%" height={12} />
      <Card>
        <Stack>
          <Skeleton width="30%" height={26} />
          <Skeleton height={110} />
          <Skeleton width="60%" height={22} />
          <Skeleton height={56} />
        </Stack>
      </Card>
      <ListSkeleton rowCount={2} />
    </>
  );
}

function HomeLayout({ children }) {
  const query = useDriverOverview();
  const runSheetQuery = useDriverRunSheets();
  const refetchQueries = () => Promise.all([query.refetch(), runSheetQuery.refetch()]);
  return (
    <Screen header={<Header isBrand trailing={<SyncStatusPill />} />} onRefresh={refetchQueries}>
      <OfflineSessionBanner />
      {children}
    </Screen>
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
    // A start, swap, end or major defect resets the scroll position, so that the top is seen.
    <HomeLayout key={`${isUnderWay}/${vehicles.some(isOutOfService)}`}>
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
    </HomeLayout>
  );
}

export function HomeScreen() {
  const query = useDriverOverview();
  if (query.data) return <HomeContent overview={query.data} />;
  return (
    <HomeLayout>
      <QueryState query={query} skeleton={<HomeSkeleton />} />
    </HomeLayout>
  );
}
