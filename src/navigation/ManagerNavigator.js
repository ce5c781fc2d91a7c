import { SCREEN_OPTIONS, Stack } from './navigators';
import { commonScreens } from './screens/commonScreens';

export function ManagerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} initialRouteName="Outbox">
      {commonScreens}
    </Stack.Navigator>
  );
}
