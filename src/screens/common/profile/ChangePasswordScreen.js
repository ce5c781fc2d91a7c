import { PasswordChangeFields } from '../../../components/account/PasswordChangeFields';
import { Banner, Button, Header, Screen } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { usePasswordChangeForm } from '../../../hooks/usePasswords';

export function ChangePasswordScreen({ navigation }) {
  const { toast } = useDevice();
  const passwordChange = usePasswordChangeForm({
    onChanged() {
      toast.show('Password changed');
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<Header title="Change password" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Save password"
          isLoading={passwordChange.form.formState.isSubmitting}
          onPress={passwordChange.submit}
        />
      }
    >
      <Banner message="This phone stays signed in. Any other phone is signed out." />
      <PasswordChangeFields {...passwordChange} currentLabel="Current password" />
    </Screen>
  );
}
