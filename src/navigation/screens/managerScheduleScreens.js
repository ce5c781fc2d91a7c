import { ShiftFormScreen } from '../../screens/manager/schedule/ShiftFormScreen';
import { Stack } from '../navigators';

export const managerScheduleScreens = (
  <Stack.Group>
    <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
  </Stack.Group>
);
