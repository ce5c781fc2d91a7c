import { PodScreen } from '../../screens/common/delivery/PodScreen';
import { Stack } from '../navigators';

export const deliveryScreens = (
  <Stack.Group>
    <Stack.Screen name="Pod" component={PodScreen} />
  </Stack.Group>
);
