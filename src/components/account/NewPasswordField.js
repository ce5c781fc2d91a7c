import { MIN_PASSWORD_LENGTH } from '../../domain/account';
import { FormTextField } from '../ui';

export function NewPasswordField(fieldProps) {
  return (
    <FormTextField
      name="newPassword"
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
