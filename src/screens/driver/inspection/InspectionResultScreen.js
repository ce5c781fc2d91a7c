import { useNavigation } from '@react-navigation/native';
import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { DeliveryProgress } from '../../../components/DeliveryProgress';
import { Button, ResultHero, Screen } from '../../../components/ui';
import { getSectionResult, listFaults } from '../../../domain/inspectionDraft';
import { findClosingPostTrip } from '../../../domain/shift';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { useOutboxItem } from '../../../hooks/useOutbox';
import { formatCount, formatList } from '../../../utils/format';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';
import { buildOutOfServiceHero } from '../defect/outOfServiceHero';
import { OverviewLoader } from '../OverviewLoader';
import { useEndShift } from '../shift/useEndShift';
import { usePassGate } from '../shift/usePassGate';

const listRegos = (sections) => sections.map((section) => section.vehicle.rego);

function getHero({ kind, sections, majorSections }) {
  if (majorSections.length > 0) return buildOutOfServiceHero(listRegos(majorSections));
  const title = `${INSPECTION_KIND_LABELS[kind]} signed`;
  const faultCount = sections.flatMap(listFaults).length;
  if (faultCount > 0) {
    const message = `${formatCount(faultCount, 'minor defect')} noted for the workshop.`;
    return { tone: 'warning', icon: 'wrench-outline', title, message };
  }
  const hasKnownDefects = sections.some((section) => section.knownDefects.length > 0);
  return {
    tone: 'success',
    icon: 'check-bold',
    title,
    message: `No ${hasKnownDefects ? 'new ' : ''}defects found on ${formatList(listRegos(sections))}.`,
  };
}

function InspectionResult({ overview, item }) {
  const navigation = useNavigation();
  const { assignment, gate, now } = useAssignment(overview);
  const passGate = usePassGate({ overview, assignment });
  const endShift = useEndShift();
  const { isActive, shift, swap } = assignment;
  const { kind, odometerKm } = item.payload;
  const { sections } = item.localData;
  const majorSections = sections.filter((section) => getSectionResult(section) === 'major');

  const canPassGate = kind === 'pre' && gate.status === 'ready' && (!isActive || Boolean(swap));
  const canEndShift =
    isActive && findClosingPostTrip({ overview, shift, now })?.walkAroundId === item.id;

  return (
    <Screen
      footer={
        <>
          {canPassGate ? (
            <Button
              label={swap ? 'Finish swap' : 'Start shift'}
              icon="play-outline"
              onPress={passGate}
            />
          ) : null}
          {canEndShift ? (
            <Button
              label="End shift"
              icon="flag-checkered"
              onPress={() => endShift({ odometerKm })}
            />
          ) : null}
          {majorSections.length > 0 ? (
            <CallOfficeButton variant={canEndShift ? 'secondary' : 'primary'} />
          ) : null}
          <Button
            label="Back to Home"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </>
      }
    >
      <ResultHero {...getHero({ kind, sections, majorSections })} />
      <DeliveryProgress item={item} />
    </Screen>
  );
}

export function InspectionResultScreen({ route }) {
  const item = useOutboxItem(route.params.walkAroundId);
  return (
    <OverviewLoader title="Inspection">
      {(overview) => item && <InspectionResult overview={overview} item={item} />}
    </OverviewLoader>
  );
}
