import { DriverContactCard } from '../../../components/DriverContactCard';
import { InspectionRow } from '../../../components/InspectionRow';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { SignatureImage } from '../../../components/signature';
import {
  Banner,
  Card,
  DetailRow,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
  useIsNarrow,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { useUser } from '../../../context/AccountContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useInspection, useShareInspection } from '../../../hooks/useInspections';
import {
  formatCoordinates,
  formatDateTime,
  formatDuration,
  formatKm,
  joinDetails,
} from '../../../utils/format';
import {
  describeVehicle,
  getChecklistItemIcon,
  getItemResultBadge,
  INSPECTION_DECLARATIONS,
  INSPECTION_KIND_LABELS,
  INSPECTION_RESULT_BADGES,
  INSPECTION_RESULT_MESSAGES,
  REPAIR_OUTCOME_BADGES,
} from '../../../utils/labels';
import { toEpochMs } from '../../../utils/time';
import { InspectionDefectCard } from './InspectionDefectCard';

const FLAG_MESSAGES = {
  very_quick: 'Signed very quickly for a full walk-around.',
  critical_item_skipped: 'Brakes, lights or tyres were marked N/A.',
  library_photo: 'A photo came from the library, not the camera.',
  clock_wrong: 'The phone’s clock was wrong. Times shown are corrected.',
};

function InspectionDetails({ inspection }) {
  const { role, timeZone } = useUser();
  const { driver, items, kind, odometerKm, otherInspections, receivedAt, repairReviews, result } =
    inspection;
  const signedAtText = formatDateTime(inspection.signedAt, timeZone);
  const durationMs = toEpochMs(inspection.signedAt) - toEpochMs(inspection.startedAt);
  const flags = role === 'driver' ? [] : inspection.flags;

  return (
    <>
      <Banner
        tone={INSPECTION_RESULT_BADGES[result].tone}
        message={INSPECTION_RESULT_MESSAGES[result]}
      />
      {flags.map((flag) => (
        <Banner key={flag} tone="warning" icon="flag-outline" message={FLAG_MESSAGES[flag]} />
      ))}
      {items
        .filter((item) => item.result === 'defect')
        .map((item) => (
          <InspectionDefectCard key={item.code} item={item} />
        ))}
      <Card>
        <Stack gap="sm">
          <SignatureImage signature={inspection.signature} height={72} />
          <Text variant="bodyStrong">{driver.name}</Text>
          <Text variant="meta" color="secondary">
            Signed {signedAtText}. “{INSPECTION_DECLARATIONS[kind]}”
          </Text>
        </Stack>
      </Card>
      <Section title="Checklist" isCompact>
        <ListCard>
          {items.map((item) => (
            <ListRow
              key={item.code}
              icon={getChecklistItemIcon(item.code)}
              tone={item.result === 'defect' ? getItemResultBadge(item).tone : undefined}
              title={item.label}
              trailing={<Pill {...getItemResultBadge(item)} />}
            />
          ))}
        </ListCard>
      </Section>
      {repairReviews.length > 0 ? (
        <Section title="Repairs checked" isCompact>
          <ListCard>
            {repairReviews.map(({ defectId, itemLabel, note, outcome }) => (
              <ListRow
                key={defectId}
                icon="wrench-outline"
                title={itemLabel}
                subtitle={note}
                trailing={<Pill {...REPAIR_OUTCOME_BADGES[outcome]} />}
              />
            ))}
          </ListCard>
        </Section>
      ) : null}
      {otherInspections.length > 0 ? (
        <Section title="Same walk-around" isCompact>
          <ListCard>
            {otherInspections.map((other) => (
              <InspectionRow key={other.id} inspection={other} />
            ))}
          </ListCard>
        </Section>
      ) : null}
      <Section title="Record" isCompact>
        <ListCard>
          {odometerKm === null ? null : <DetailRow label="Odometer" value={formatKm(odometerKm)} />}
          <DetailRow label="Time taken" value={formatDuration(durationMs)} />
          <DetailRow label="Position" value={formatCoordinates(inspection) ?? 'Not recorded'} />
          <DetailRow label="Licence" value={inspection.driverLicenceNo} />
          <DetailRow
            label="Received"
            value={receivedAt ? formatDateTime(receivedAt, timeZone) : 'Copy on this phone'}
          />
          <DetailRow label="Checklist" value={`Version ${inspection.checklistVersion}`} />
        </ListCard>
      </Section>

      {role === 'driver' ? null : (
        <Section title="Driver and vehicle" isCompact>
          <DriverContactCard driver={driver} />
          <ListCard>
            <VehicleLinkRow vehicle={inspection.vehicle} />
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function InspectionScreen({ navigation, route }) {
  const query = useInspection(route.params.inspectionId);
  const shareInspection = useShareInspection();
  const runWithErrorDialog = useRunWithErrorDialog();
  const isNarrow = useIsNarrow();
  const inspection = query.data;

  const header = inspection ? (
    <Header
      title={`${INSPECTION_KIND_LABELS[inspection.kind]}${isNarrow ? '' : ' inspection'}`}
      subtitle={joinDetails(inspection.vehicle.rego, describeVehicle(inspection.vehicle))}
      onBack={navigation.goBack}
      trailing={
        <SharePdfButton
          onPress={() =>
            runWithErrorDialog('Could not make the PDF', () => shareInspection(inspection))
          }
        />
      }
    />
  ) : (
    <Header title="Inspection" onBack={navigation.goBack} />
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <InspectionDetails inspection={inspection} />}
      </QueryState>
    </Screen>
  );
}
