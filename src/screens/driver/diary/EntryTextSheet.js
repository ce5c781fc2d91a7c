import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SuggestedTextField } from '../../../components/SuggestedTextField';
import { Banner, Button, Sheet, Text } from '../../../components/ui';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';

/** Asks for one text about an entry: a note, or the reason for removing it. */
export function EntryTextSheet({ message, schema, field, button, onSave, onClose, ...sheetProps }) {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: '' },
  });
  const { submit, errorMessage } = useFormSubmit(form, async ({ text }) => {
    await onSave(text);
    onClose();
  });

  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      footer={<Button {...button} onPress={submit} />}
      {...sheetProps}
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      <SuggestedTextField control={form.control} name="text" {...field} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
