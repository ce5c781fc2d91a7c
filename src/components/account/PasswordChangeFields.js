import { Banner, FormTextField } from '../ui';
import { NewPasswordField } from './NewPasswordField';

/** Takes the result of usePasswordChangeForm. A null currentLabel hides the current password. */
export function PasswordChangeFields({ form, submit, errorMessage, currentLabel }) {
  return (
    <>
      {currentLabel ? (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={currentLabel}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      ) : null}
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </>
  );
}
