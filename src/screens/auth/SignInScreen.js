import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EmailField } from '../../components/account/EmailField';
import { Banner, Button, FormTextField } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { emailSchema } from '../../domain/validation';
import { getErrorMessage } from '../../utils/errorMessages';
import { AuthLayout } from './AuthLayout';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen({ navigation }) {
  const { signIn, signOutCode } = useAuth();
  const [error, setError] = useState(signOutCode && { code: signOutCode });
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (values) => {
    setError(null);
    await signIn(values).catch(setError);
  });

  return (
    <AuthLayout
      title="Haulbook"
      message="Inspections, work diary and deliveries for your fleet."
      footnote="No login yet? Your operator issues it."
    >
      <EmailField
        control={control}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {error ? (
        <Banner
          tone={error.code === 'account_deleted' ? 'success' : 'danger'}
          message={getErrorMessage(error)}
        />
      ) : null}
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submit} />
      <Button
        variant="text"
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </AuthLayout>
  );
}
