import { PayRateFormScreen } from '../../screens/admin/pay/PayRateFormScreen';
import { PayRatesScreen } from '../../screens/admin/pay/PayRatesScreen';
import { Stack } from '../navigators';

export const adminPayScreens = (
  <Stack.Group>
    <Stack.Screen name="PayRates" component={PayRatesScreen} />
    <Stack.Screen name="PayRateForm" component={PayRateFormScreen} />
  </Stack.Group>
);
