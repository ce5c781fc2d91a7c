import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { DefectFields } from '../../../components/DefectFields';
import { SignaturePad } from '../../../components/signature';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  FieldError,
  Header,
  Screen,
  SelectField,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { OTHER_ITEM } from '../../../domain/defect';
import { defectSchema, signatureSchema } from '../../../domain/validation';
import { useDefectReportDraft, useSubmitDefectReport } from '../../../hooks/useDefectReport';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { joinDetails } from '../../../utils/format';
import { describeVehicle } from '../../../utils/labels';
import { OverviewLoader } from '../OverviewLoader';

const reportSchema = defectSchema.extend({
  vehicle: z.custom(Boolean, 'Choose the vehicle'),
  item: z.custom(Boolean, 'Choose the part'),
  signature: signatureSchema,
});

function ReportDefect({ overview }) {
  const navigation = useNavigation();
  const { name } = useUser();
  const { vehicles: ownVehicles } = useAssignment(overview).assignment;
  const { draft, updateDraft, clearDraft } = useDefectReportDraft();
  const submitDefectReport = useSubmitDefectReport();
  const runWithErrorDialog = useRunWithErrorDialog();

  const vehicles = [...new Set([...ownVehicles, ...overview.vehicles])];
  const vehicle = vehicles.find(({ id }) => id === draft.vehicleId) ?? ownVehicles[0] ?? null;
  const checklist = overview.checklists.find(({ vehicleType }) => vehicleType === vehicle?.type);
  const items = [...(checklist?.items ?? []), OTHER_ITEM];
  const item = items.find(({ code }) => code === draft.itemCode) ?? null;
  const { errors, validate } = useDraftValidation(reportSchema, { ...draft, vehicle, item });

  async function handleSign() {
    const report = validate();
    if (!report) return;
    const submit = () => submitDefectReport({ id: draft.id, ...report });
    if (!(await runWithErrorDialog('Defect not saved', submit))) return;
    navigation.replace('DefectReportResult', { reportId: draft.id });
    await clearDraft();
  }

  return (
    <Screen
      header={
        <Header
          title="Report a defect"
          subtitle="Stop somewhere safe first"
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <FieldError message={Object.values(errors)[0]} />
          <Button label="Sign and report" icon="draw" onPress={handleSign} />
        </>
      }
    >
      <SelectField
        label="Vehicle"
        placeholder="Choose a vehicle"
        value={vehicle?.id ?? null}
        options={vehicles.map((option) => ({
          value: option.id,
          label: joinDetails(option.rego, describeVehicle(option)),
        }))}
        onChange={(vehicleId) => updateDraft(() => ({ vehicleId }))}
        error={errors.vehicle}
      />
      <Stack gap="xs">
        <Text variant="bodyStrong">Which part?</Text>
        <ChipGroup>
          {items.map(({ code, label }) => (
            <Chip
              key={code}
              label={label}
              isSelected={code === item?.code}
              onPress={() => updateDraft(() => ({ itemCode: code }))}
            />
          ))}
        </ChipGroup>
        <FieldError message={errors.item} />
      </Stack>
      <DefectFields
        fieldId="defect-report"
        commonFaults={item?.commonFaults ?? []}
        defect={draft}
        errors={errors}
        onChange={updateDraft}
      />
      {vehicle && draft.severity === 'major' ? (
        <Banner
          tone="danger"
          icon="alert-octagon-outline"
          message={`Signing takes ${vehicle.rego} out of service and alerts your managers.`}
        />
      ) : null}
      <SignaturePad
        value={draft.signature}
        onChange={(signature) => updateDraft(() => ({ signature }))}
        caption={name}
        error={errors.signature}
      />
    </Screen>
  );
}

export function ReportDefectScreen() {
  return (
    <OverviewLoader title="Report a defect">
      {(overview) => <ReportDefect overview={overview} />}
    </OverviewLoader>
  );
}
