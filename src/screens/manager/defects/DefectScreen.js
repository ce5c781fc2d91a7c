import { useNavigation } from '@react-navigation/native';
import {
  Button,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { isUnresolved } from '../../../domain/defect';
import { useDefect } from '../../../hooks/useDefects';
import { formatExcerpt, joinDetails } from '../../../utils/format';
import {
  DEFECT_SEVERITY_BADGES,
  describeVehicle,
  getChecklistItemIcon,
} from '../../../utils/labels';
import { AffectedShifts } from './AffectedShifts';
import { DefectEventRow } from './DefectEventRow';
import { getDefectTitle } from './defectLabels';
import { DefectStatusBanner } from './DefectStatusBanner';
import { EvidenceCard } from './EvidenceCard';
import { RepairProposalCard } from './RepairProposalCard';
import { SignOffSteps } from './SignOffSteps';

function getDecisionParams(defect) {
  return { defectId: defect.id, seenReportCount: defect.reportCount };
}

function OtherDecisions({ defect }) {
  const navigation = useNavigation();
  const params = getDecisionParams(defect);
  return (
    <ListCard>
      {defect.severity === 'minor' ? (
        <ListRow
          icon="calendar-clock-outline"
          title={defect.status === 'deferred' ? 'Change the date' : 'Defer the repair'}
          subtitle="Keep it working until a set date"
          onPress={() => navigation.navigate('DeferDefect', params)}
        />
      ) : null}
      <ListRow
        icon="magnify"
        title="No repair needed"
        subtitle="Checked, and nothing is wrong"
        onPress={() => navigation.navigate('NoRepairNeeded', params)}
      />
    </ListCard>
  );
}

function OtherMajorDefects({ defects }) {
  const navigation = useNavigation();
  return (
    <Section title="Other major defects" isCompact>
      <ListCard>
        {defects.map((other) => (
          <ListRow
            key={other.id}
            icon={getChecklistItemIcon(other.itemCode)}
            tone="danger"
            title={getDefectTitle(other)}
            subtitle={formatExcerpt(other.note)}
            onPress={() => navigation.push('Defect', { defectId: other.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function DefectDetails({ defect }) {
  const { affectedShifts, events, otherMajorDefects, repairProposal } = defect;
  return (
    <>
      <DefectStatusBanner defect={defect} />
      {repairProposal ? <RepairProposalCard proposal={repairProposal} /> : null}
      <EvidenceCard defect={defect} />
      <Section title="Sign-off" isCompact>
        <SignOffSteps defect={defect} />
      </Section>
      {otherMajorDefects.length > 0 ? <OtherMajorDefects defects={otherMajorDefects} /> : null}
      {affectedShifts.length > 0 ? (
        <AffectedShifts shifts={affectedShifts} vehicle={defect.vehicle} />
      ) : null}
      {isUnresolved(defect) ? (
        <Section title="Instead of a repair" isCompact>
          <OtherDecisions defect={defect} />
        </Section>
      ) : null}
      <Section title="History" isCompact>
        <ListCard>
          {events.map((event) => (
            <DefectEventRow key={event.id} event={event} />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <VehicleLinkRow vehicle={defect.vehicle} />
      </ListCard>
    </>
  );
}

export function DefectScreen({ navigation, route }) {
  const query = useDefect(route.params.defectId);
  const defect = query.data;

  return (
    <Screen
      header={
        <Header
          title={defect ? getDefectTitle(defect) : 'Defect'}
          subtitle={defect && joinDetails(defect.vehicle.rego, describeVehicle(defect.vehicle))}
          trailing={defect && <Pill {...DEFECT_SEVERITY_BADGES[defect.severity]} />}
          onBack={navigation.goBack}
        />
      }
      footer={
        defect && isUnresolved(defect) ? (
          <Button
            label="Record repair"
            icon="wrench-outline"
            onPress={() =>
              navigation.navigate('RecordRepair', {
                ...getDecisionParams(defect),
                proposal: defect.repairProposal,
              })
            }
          />
        ) : null
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <DefectDetails defect={defect} />}
      </QueryState>
    </Screen>
  );
}
