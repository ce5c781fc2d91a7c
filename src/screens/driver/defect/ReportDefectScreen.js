import { useNavigation } from '@react-navigation/native';
import { DefectReportForm } from '../../../components/DefectReportForm';
import { Header, IconButton } from '../../../components/ui';
import { useDefectReportDraft } from '../../../hooks/useDefectReport';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { OverviewLoader } from '../OverviewLoader';
import { VehicleSelectField } from '../VehicleSelectField';

function ReportDefect({ overview }) {
  const navigation = useNavigation();
  const { vehicles: ownVehicles } = useAssignment(overview).assignment;
  const draftState = useDefectReportDraft();
  const { draft, updateDraft, clearDraft } = draftState;
  const confirmDiscard = useConfirmDiscard();

  const vehicle =
    overview.vehicles.find(({ id }) => id === draft.vehicleId) ?? ownVehicles[0] ?? null;

  async function discardDraft() {
    if (await confirmDiscard()) await clearDraft();
  }

  return (
    <DefectReportForm
      header={
        <Header
          title="Report a defect"
          subtitle="Stop somewhere safe first"
          onBack={navigation.goBack}
          trailing={
            draft.id ? (
              <IconButton icon="delete-outline" label="Discard draft" onPress={discardDraft} />
            ) : null
          }
        />
      }
      vehicle={vehicle}
      checklist={overview.checklists.find(({ vehicleType }) => vehicleType === vehicle?.type)}
      draftState={draftState}
      renderVehicleField={(error) => (
        <VehicleSelectField
          fleetVehicles={overview.vehicles}
          ownVehicles={ownVehicles}
          vehicle={vehicle}
          onChange={(vehicleId) => updateDraft(() => ({ vehicleId }))}
          error={error}
        />
      )}
      onSubmitted={(reportId) => navigation.replace('DefectReportResult', { reportId })}
    />
  );
}

export function ReportDefectScreen() {
  return (
    <OverviewLoader title="Report a defect">
      {(overview) => <ReportDefect overview={overview} />}
    </OverviewLoader>
  );
}
