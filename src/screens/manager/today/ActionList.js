import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatCount, formatRecentTime, joinDetails } from '../../../utils/format';
import {
  ALERT_KINDS,
  ALERT_SEVERITY_BADGES,
  getChecklistItemIcon,
  INSPECTION_FLAG_LABELS,
} from '../../../utils/labels';
import { getAlertRoute } from '../alerts/alertRoutes';
import { ActionRow } from './ActionRow';
import { ShiftProblemsRow } from './ShiftProblemsRow';

const MAX_OUT_OF_SERVICE_ROW_COUNT = 5;

function OutOfServiceRow({ entry }) {
  const navigation = useNavigation();
  const { affectedShifts, defectId, itemCode, itemLabel, majorDefectCount, vehicle } = entry;
  return (
    <ActionRow
      isPrimary
      icon={getChecklistItemIcon(itemCode)}
      tone="danger"
      title={`${vehicle.rego} out of service`}
      subtitle={joinDetails(
        majorDefectCount > 1 ? `${majorDefectCount} major defects` : itemLabel,
        affectedShifts.length > 0 && `${formatCount(affectedShifts.length, 'shift')} affected`,
      )}
      onOpen={() => navigation.navigate('Defect', { defectId })}
    />
  );
}

function UrgentAlertRow({ alert }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  return (
    <ActionRow
      icon={ALERT_KINDS[alert.kind].icon}
      tone={ALERT_SEVERITY_BADGES[alert.severity].tone}
      title={alert.title}
      subtitle={alert.message}
      driver={alert.driver}
      onOpen={() => navigation.navigate(...getAlertRoute(alert, timeZone))}
    />
  );
}

function FlaggedInspectionsRow({ inspections }) {
  const navigation = useNavigation();
  const flags = new Set(inspections.flatMap((inspection) => inspection.flags));
  const route =
    inspections.length === 1
      ? ['Inspection', { inspectionId: inspections[0].id }]
      : ['Inspections', { isFlagged: true }];
  return (
    <ActionRow
      icon="flag-outline"
      title={`${formatCount(inspections.length, 'inspection')} flagged`}
      subtitle={joinDetails(...[...flags].map((flag) => INSPECTION_FLAG_LABELS[flag]))}
      onOpen={() => navigation.navigate(...route)}
    />
  );
}

function FailedStopsRow({ deliveries: { failedCount, latestFailure } }) {
  const navigation = useNavigation();
  const { driverName, shiftId, siteName } = latestFailure;
  const isSingle = failedCount === 1;
  const route = isSingle ? ['ShiftRunSheet', { shiftId }] : ['RunSheets'];
  return (
    <ActionRow
      icon="package-variant-closed-remove"
      title={`${formatCount(failedCount, 'delivery', 'deliveries')} failed`}
      subtitle={isSingle ? joinDetails(siteName, driverName) : 'Call the sites, or rebook them'}
      onOpen={() => navigation.navigate(...route)}
    />
  );
}

function isAllClear(today) {
  const problemLists = [
    today.outOfServiceVehicles,
    today.urgentAlerts,
    today.missingPreTrips,
    today.skippedPostTrips,
    today.flaggedInspections,
  ];
  return today.otherAlertCount === 0 && problemLists.every((list) => list.length === 0);
}

export function ActionList({ today, deliveries }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const { flaggedInspections, missingPreTrips, otherAlertCount, skippedPostTrips } = today;
  const hasFailure = Boolean(deliveries?.latestFailure);
  const unlistedVehicleCount = today.outOfServiceVehicles.length - MAX_OUT_OF_SERVICE_ROW_COUNT;
  const formatDueTime = ({ dueAt }) => formatRecentTime(dueAt, now, timeZone);

  return (
    <ListCard>
      {today.outOfServiceVehicles.slice(-MAX_OUT_OF_SERVICE_ROW_COUNT).map((entry) => (
        <OutOfServiceRow key={entry.vehicle.id} entry={entry} />
      ))}
      {unlistedVehicleCount > 0 ? (
        <ActionRow
          icon="car-wrench"
          tone="danger"
          title={`${unlistedVehicleCount} more out of service`}
          subtitle="Reported earlier"
          onOpen={() => navigation.navigate('Defects')}
        />
      ) : null}
      {today.urgentAlerts.map((alert) => (
        <UrgentAlertRow key={alert.id} alert={alert} />
      ))}
      {missingPreTrips.length > 0 ? (
        <ShiftProblemsRow
          icon="clipboard-alert-outline"
          title={`${formatCount(missingPreTrips.length, 'pre-trip')} missing`}
          summary={`Shifts due since ${formatDueTime(missingPreTrips[0])}`}
          problems={missingPreTrips}
          describeProblem={(problem) => `due ${formatDueTime(problem)}`}
        />
      ) : null}
      {hasFailure ? <FailedStopsRow deliveries={deliveries} /> : null}
      {skippedPostTrips.length > 0 ? (
        <ShiftProblemsRow
          icon="clipboard-off-outline"
          title={`${formatCount(skippedPostTrips.length, 'post-trip')} skipped`}
          summary="Since yesterday"
          problems={skippedPostTrips}
          describeProblem={({ reason }) => reason ?? 'No reason given'}
        />
      ) : null}
      {flaggedInspections.length > 0 ? (
        <FlaggedInspectionsRow inspections={flaggedInspections} />
      ) : null}
      {otherAlertCount > 0 ? (
        <ActionRow
          icon="bell-outline"
          tone="primary"
          title={formatCount(otherAlertCount, 'other alert')}
          subtitle="Not yet acknowledged"
          onOpen={() => navigation.navigate('Alerts')}
        />
      ) : null}
      {isAllClear(today) && !hasFailure ? (
        <ListRow
          icon="check-circle-outline"
          tone="success"
          title="All clear"
          subtitle="No vehicle is out of service and no inspection is overdue."
        />
      ) : null}
    </ListCard>
  );
}
