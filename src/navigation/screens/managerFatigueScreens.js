import { FatigueScreen } from '../../screens/manager/fatigue/FatigueScreen';
import { Stack } from '../navigators';

export const managerFatigueScreens = (
  <Stack.Group>
    <Stack.Screen name="Fatigue" component={FatigueScreen} />
  </Stack.Group>
);
