import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, IconButton, Sheet, useConfirm } from '../../../components/ui';
import {
  buildItemSchema,
  MAX_COMMON_FAULT_COUNT,
  MAX_GUIDANCE_LENGTH,
  MAX_LABEL_LENGTH,
} from '../../../domain/checklist';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';

/** onRemove is omitted for an item that is new or that the regulator requires. */
export function ChecklistItemSheet({ item, otherLabels, isRequired, onSave, onRemove, onClose }) {
  const confirm = useConfirm();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(buildItemSchema(otherLabels)),
    defaultValues: { ...item, commonFaults: item.commonFaults.join('\n') },
  });

  const requestClose = useGuardedClose(isDirty, onClose);

  async function handleRemove() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: `Remove ${item.label}?`,
      message: 'Signed inspections and open defects keep it.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={item.label || 'New item'}
      subtitle={isRequired ? 'In the regulator’s daily check, so it cannot be removed' : null}
      trailing={
        onRemove ? (
          <IconButton icon="delete-outline" label="Remove item" onPress={handleRemove} />
        ) : null
      }
      footer={<Button label="Save item" onPress={handleSubmit(onSave)} />}
    >
      {isRequired ? null : (
        <FormTextField
          control={control}
          name="label"
          label="Name"
          placeholder="Fire extinguisher"
          maxLength={MAX_LABEL_LENGTH}
        />
      )}
      <FormTextField
        control={control}
        name="guidance"
        label="Guidance"
        hint="One line that says what a pass looks like."
        placeholder="In its bracket, charged and in date"
        maxLength={MAX_GUIDANCE_LENGTH}
      />
      <FormTextField
        control={control}
        name="commonFaults"
        label="Common faults"
        hint={`Optional. One on each line, up to ${MAX_COMMON_FAULT_COUNT}. Drivers pick them with one tap.`}
        multiline
      />
    </Sheet>
  );
}
