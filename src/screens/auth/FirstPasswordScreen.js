import { PasswordChangeFields } from '../../components/account/PasswordChangeFields';
import { Button } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useRunWithErrorDialog } from '../../hooks/useErrorDialog';
import { usePasswordChangeForm } from '../../hooks/usePasswords';
import { AuthLayout } from './AuthLayout';

export function FirstPasswordScreen() {
  const { user, oneTimePassword, signOut } = useAuth();
  const runWithErrorDialog = useRunWithErrorDialog();
  const passwordChange = usePasswordChangeForm({ knownPassword: oneTimePassword });

  return (
    <AuthLayout
      title="Choose your password"
      message={`Welcome to ${user.operatorName}. Replace the one-time password with one that only you know.`}
      footnote={`Signed in as ${user.email}`}
    >
      <PasswordChangeFields
        {...passwordChange}
        currentLabel={oneTimePassword ? null : 'One-time password'}
      />
      <Button
        label="Save and continue"
        isLoading={passwordChange.form.formState.isSubmitting}
        onPress={passwordChange.submit}
      />
      <Button
        variant="text"
        label="Sign out"
        onPress={() => runWithErrorDialog('Could not sign out', signOut)}
      />
    </AuthLayout>
  );
}
