import { AdminScreen } from '../../screens/admin/home/AdminScreen';
import { Stack } from '../navigators';

export const adminSettingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
  </Stack.Group>
);
