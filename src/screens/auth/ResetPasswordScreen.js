import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { Banner, Button, FormTextField, Row } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { RESET_CODE_LENGTH, resetConfirmationSchema } from '../../domain/account';
import { useRunWithErrorDialog } from '../../hooks/useErrorDialog';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequestPasswordReset } from '../../hooks/usePasswords';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { resetPassword } = useAuth();
  const { toast } = useDevice();
  const requestPasswordReset = useRequestPasswordReset();
  const runWithErrorDialog = useRunWithErrorDialog();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const { submit, errorMessage } = useFormSubmit(
    form,
    (values) => resetPassword({ email, ...values }),
    { reset_code_invalid: 'code' },
  );

  function resendCode() {
    return runWithErrorDialog('Could not send a code', async () => {
      await requestPasswordReset(email);
      form.resetField('code');
      toast.show('Use the code in the newest e-mail');
    });
  }

  return (
    <AuthLayout
      title="Check your e-mail"
      message={`If ${email} has a login, a code is on its way. It works for 30 minutes.`}
      footnote="A new password signs you out on your other phones."
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label="Save and sign in" isLoading={form.formState.isSubmitting} onPress={submit} />
      <Row justify="space-between" wrap>
        <Button variant="text" label="Back" onPress={navigation.goBack} />
        <Button variant="text" label="Send a new code" onPress={resendCode} />
      </Row>
    </AuthLayout>
  );
}
