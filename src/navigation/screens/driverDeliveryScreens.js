import { LoadSheetFormScreen } from '../../screens/driver/runSheet/LoadSheetFormScreen';
import { OtherRunSheetScreen } from '../../screens/driver/runSheet/OtherRunSheetScreen';
import { PodFormScreen } from '../../screens/driver/runSheet/PodFormScreen';
import { StopFailureFormScreen } from '../../screens/driver/runSheet/StopFailureFormScreen';
import { StopScreen } from '../../screens/driver/runSheet/StopScreen';
import { Stack } from '../navigators';

export const driverDeliveryScreens = (
  <Stack.Group>
    <Stack.Screen name="OtherRunSheet" component={OtherRunSheetScreen} />
    <Stack.Screen name="Stop" component={StopScreen} />
    <Stack.Screen name="LoadSheetForm" component={LoadSheetFormScreen} />
    <Stack.Screen name="PodForm" component={PodFormScreen} />
    <Stack.Screen name="StopFailureForm" component={StopFailureFormScreen} />
  </Stack.Group>
);
