import { ImportScreen } from '../../screens/common/import/ImportScreen';
import { Stack } from '../navigators';

export const importScreens = <Stack.Screen name="Import" component={ImportScreen} />;
