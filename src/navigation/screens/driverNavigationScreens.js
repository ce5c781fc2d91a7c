import { NavigationScreen } from '../../screens/driver/navigation/NavigationScreen';
import { Stack } from '../navigators';

export const driverNavigationScreens = (
  <Stack.Screen name="Navigation" component={NavigationScreen} />
);
