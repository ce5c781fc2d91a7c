import { ChangePasswordScreen } from '../../screens/common/profile/ChangePasswordScreen';
import { ProfileScreen } from '../../screens/common/profile/ProfileScreen';
import { Stack } from '../navigators';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </Stack.Group>
);
