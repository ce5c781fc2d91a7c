import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAuth, useRuntime } from '../context/AuthContext';
import { passwordChangeSchema } from '../domain/account';
import { requestPasswordReset } from '../services/auth';
import { useFormSubmit } from './useFormSubmit';

export function useRequestPasswordReset() {
  const { publicClient } = useRuntime();
  return (email) => requestPasswordReset(publicClient, email);
}

/** knownPassword is the current password when the form does not ask for it. */
export function usePasswordChangeForm({ knownPassword, onChanged }) {
  const { changePassword } = useAuth();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: knownPassword ?? '', newPassword: '' },
  });

  async function savePassword(change) {
    await changePassword(change);
    onChanged?.();
  }

  const { submit, errorMessage } = useFormSubmit(form, savePassword, {
    password_unchanged: 'newPassword',
    wrong_current_password: knownPassword ? undefined : 'currentPassword',
  });
  return { form, submit, errorMessage };
}
