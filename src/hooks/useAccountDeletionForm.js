import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRuntime } from '../context/AuthContext';
import { useFormSubmit } from './useFormSubmit';

const deletionSchema = z.object({ currentPassword: z.string().min(1, 'Enter your password') });

/** @param {() => Promise<boolean>} confirmDeletion Asked once the form is valid. */
export function useAccountDeletionForm(confirmDeletion) {
  const { deleteAccount } = useRuntime();
  const form = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { currentPassword: '' },
  });

  async function deleteIfConfirmed(values) {
    if (await confirmDeletion()) await deleteAccount(values);
  }

  const { submit, errorMessage } = useFormSubmit(form, deleteIfConfirmed, {
    wrong_current_password: 'currentPassword',
  });
  return { form, submit, errorMessage };
}
