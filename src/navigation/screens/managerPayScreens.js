import { PayLineScreen } from '../../screens/manager/pay/PayLineScreen';
import { PayScreen } from '../../screens/manager/pay/PayScreen';
import { Stack } from '../navigators';

export const managerPayScreens = (
  <Stack.Group>
    <Stack.Screen name="Pay" component={PayScreen} />
    <Stack.Screen name="PayLine" component={PayLineScreen} />
  </Stack.Group>
);
