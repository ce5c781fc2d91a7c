import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Banner, Button, Chip, ChipGroup, FormDateField, Sheet } from '../../../components/ui';
import { exportRangeSchema, MAX_EXPORT_DAYS } from '../../../domain/evidenceExport';
import { useRequestEvidenceExport } from '../../../hooks/useEvidenceExports';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { addDaysToKey } from '../../../utils/time';

const PRESETS = [
  { label: '4 weeks', dayCount: 28 },
  { label: '12 weeks', dayCount: 84 },
  { label: '1 year', dayCount: 365 },
];

const FIELDS_BY_ERROR_CODE = { export_range_invalid: 'from', export_range_in_future: 'to' };

export function NewExportSheet({ onClose }) {
  const todayKey = useTodayKey();
  const requestExport = useRequestEvidenceExport();
  const getPresetRange = ({ dayCount }) => ({
    from: addDaysToKey(todayKey, 1 - dayCount),
    to: todayKey,
  });
  const form = useForm({
    resolver: zodResolver(exportRangeSchema),
    defaultValues: getPresetRange(PRESETS[0]),
  });
  const { from, to } = useWatch({ control: form.control });

  async function startExport(range) {
    await requestExport(range);
    onClose();
  }
  const { submit, errorMessage } = useFormSubmit(form, startExport, FIELDS_BY_ERROR_CODE);

  return (
    <Sheet
      isOpen
      title="New export"
      subtitle={`Up to ${MAX_EXPORT_DAYS} days of records`}
      onClose={onClose}
      footer={<Button label="Build export" onPress={submit} />}
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={to === todayKey && from === getPresetRange(preset).from}
            onPress={() => form.reset(getPresetRange(preset))}
          />
        ))}
      </ChipGroup>
      <FormDateField control={form.control} name="from" label="First day" maximumDate={todayKey} />
      <FormDateField control={form.control} name="to" label="Last day" maximumDate={todayKey} />
    </Sheet>
  );
}
