import { RunSheetsScreen } from '../../screens/manager/runSheet/RunSheetsScreen';
import { ShiftRunSheetScreen } from '../../screens/manager/runSheet/ShiftRunSheetScreen';
import { StopFormScreen } from '../../screens/manager/runSheet/StopFormScreen';
import { Stack } from '../navigators';

export const managerRunSheetScreens = (
  <Stack.Group>
    <Stack.Screen name="RunSheets" component={RunSheetsScreen} />
    <Stack.Screen name="ShiftRunSheet" component={ShiftRunSheetScreen} />
    <Stack.Screen name="StopForm" component={StopFormScreen} />
  </Stack.Group>
);
