import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/account/EmailField';
import { Banner, Button } from '../../components/ui';
import { resetRequestSchema } from '../../domain/account';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequestPasswordReset } from '../../hooks/usePasswords';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordScreen({ navigation, route }) {
  const requestPasswordReset = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const openCodeStep = ({ email }) => navigation.navigate('ResetPassword', { email });
  const { submit, errorMessage } = useFormSubmit(form, async (values) => {
    await requestPasswordReset(values.email);
    openCodeStep(values);
  });

  return (
    <AuthLayout
      title="Reset your password"
      message="We will e-mail you a code. Your current password works until you choose a new one."
      footnote="Cannot get to that inbox? Your operator can change the address."
    >
      <EmailField
        control={form.control}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={submit} />
      <Button variant="secondary" label="I have a code" onPress={form.handleSubmit(openCodeStep)} />
      <Button variant="text" label="Back to sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
