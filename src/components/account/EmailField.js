import { FormTextField } from '../ui';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
