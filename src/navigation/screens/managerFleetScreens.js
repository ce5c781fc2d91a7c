import { DriverScreen } from '../../screens/manager/drivers/DriverScreen';
import { DriversScreen } from '../../screens/manager/drivers/DriversScreen';
import { CameraEventScreen } from '../../screens/manager/vehicles/CameraEventScreen';
import { ServiceRecordFormScreen } from '../../screens/manager/vehicles/ServiceRecordFormScreen';
import { VehicleScreen } from '../../screens/manager/vehicles/VehicleScreen';
import { VehiclesScreen } from '../../screens/manager/vehicles/VehiclesScreen';
import { Stack } from '../navigators';

export const managerFleetScreens = (
  <Stack.Group>
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="Vehicle" component={VehicleScreen} />
    <Stack.Screen name="ServiceRecordForm" component={ServiceRecordFormScreen} />
    <Stack.Screen name="CameraEvent" component={CameraEventScreen} />
    <Stack.Screen name="Drivers" component={DriversScreen} />
    <Stack.Screen name="Driver" component={DriverScreen} />
  </Stack.Group>
);
