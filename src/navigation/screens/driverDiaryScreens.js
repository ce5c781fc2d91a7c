import { ConfirmDayScreen } from '../../screens/driver/diary/ConfirmDayScreen';
import { EntryFormScreen } from '../../screens/driver/diary/EntryFormScreen';
import { Stack } from '../navigators';

export const driverDiaryScreens = (
  <Stack.Group>
    <Stack.Screen name="DiaryEntryForm" component={EntryFormScreen} />
    <Stack.Screen name="ConfirmDiaryDay" component={ConfirmDayScreen} />
  </Stack.Group>
);
