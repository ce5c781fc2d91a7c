import { ChangePasswordScreen } from '../../screens/common/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/common/profile/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/common/profile/ProfileScreen';
import { Stack } from '../navigators';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
