import { DefectReportForm } from '../../../components/DefectReportForm';
import { FormSkeleton, Header, QueryState, Screen } from '../../../components/ui';
import { useDefectReportDraft } from '../../../hooks/useDefectReport';
import { useDefectReportOptions } from '../../../hooks/useDefects';
import { joinDetails } from '../../../utils/format';
import { describeVehicle } from '../../../utils/labels';

export function RaiseDefectScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const query = useDefectReportOptions(vehicleId);
  const draftState = useDefectReportDraft(`defect-report-draft-${vehicleId}`);
  const { checklist, vehicle } = query.data ?? {};
  const header = (
    <Header
      title="Raise a defect"
      subtitle={vehicle && joinDetails(vehicle.rego, describeVehicle(vehicle))}
      onBack={navigation.goBack}
    />
  );

  if (!vehicle) {
    return (
      <Screen header={header}>
        <QueryState query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <DefectReportForm
      header={header}
      vehicle={vehicle}
      checklist={checklist}
      draftState={draftState}
      onSubmitted={(reportId) => navigation.replace('RaiseDefectResult', { reportId })}
    />
  );
}
