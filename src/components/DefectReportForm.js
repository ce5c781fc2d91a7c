import { z } from 'zod';
import { useUser } from '../context/AccountContext';
import { OTHER_ITEM } from '../domain/defect';
import { defectSchema, signatureSchema } from '../domain/validation';
import { useSubmitDefectReport } from '../hooks/useDefectReport';
import { useDraftValidation } from '../hooks/useDraftValidation';
import { useRunWithErrorDialog } from '../hooks/useErrorDialog';
import { DefectFields } from './DefectFields';
import { SignaturePad } from './signature';
import { Banner, Button, Chip, ChipGroup, FieldError, Screen, Stack, Text } from './ui';

const driverReportSchema = defectSchema.extend({
  vehicle: z.custom(Boolean, 'Choose the vehicle'),
  item: z.custom(Boolean, 'Choose the part'),
  signature: signatureSchema,
});

// A manager may be passing on a phone call, away from the vehicle.
const managerReportSchema = driverReportSchema.extend({ photos: z.array(z.unknown()) });

/**
 * The whole screen on which a driver or a manager reports a defect outside an inspection.
 *
 * @param {object} props
 * @param {object} props.draftState From useDefectReportDraft.
 * @param {(error?: string) => JSX.Element} [props.renderVehicleField]
 * @param {(reportId: string) => void} props.onSubmitted
 */
export function DefectReportForm({
  header,
  vehicle,
  checklist,
  draftState,
  renderVehicleField,
  onSubmitted,
}) {
  const { draft, updateDraft, clearDraft } = draftState;
  const { name, role } = useUser();
  const submitDefectReport = useSubmitDefectReport();
  const runWithErrorDialog = useRunWithErrorDialog();

  const isDriver = role === 'driver';
  const items = [...(checklist?.items ?? []), OTHER_ITEM];
  const item = items.find(({ code }) => code === draft.itemCode) ?? null;
  const schema = isDriver ? driverReportSchema : managerReportSchema;
  const { errors, validate } = useDraftValidation(schema, { ...draft, vehicle, item });

  async function handleSign() {
    const report = validate();
    if (!report) return;
    const submitDraft = () => submitDefectReport({ id: draft.id, ...report });
    if (!(await runWithErrorDialog('Defect not saved', submitDraft))) return;
    onSubmitted(draft.id);
    await clearDraft();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldError message={Object.values(errors)[0]} />
          <Button label="Sign and report" icon="draw" onPress={handleSign} />
        </>
      }
    >
      {renderVehicleField?.(errors.vehicle)}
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
        fieldId={isDriver ? 'defect-report' : `defect-report-${vehicle.id}`}
        commonFaults={item?.commonFaults ?? []}
        defect={draft}
        errors={errors}
        onChange={updateDraft}
        photoHint={isDriver ? undefined : 'optional'}
      />
      {vehicle && draft.severity === 'major' ? (
        <Banner
          tone="danger"
          icon="alert-octagon-outline"
          message={`Signing takes ${vehicle.rego} out of service and alerts ${isDriver ? 'your managers' : 'any driver using it'}.`}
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
