import { SignInScreen } from '../screens/auth/SignInScreen';
import { SCREEN_OPTIONS, Stack } from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
