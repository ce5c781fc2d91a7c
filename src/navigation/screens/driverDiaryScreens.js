import { ConfirmDayScreen } from '../../screens/driver/diary/ConfirmDayScreen';
import { EntryFormScreen } from '../../screens/driver/diary/EntryFormScreen';
import { SIGNING_OPTIONS, Stack } from '../navigators';

export const driverDiaryScreens = (
  <Stack.Group>
    <Stack.Screen name="DiaryEntryForm" component={EntryFormScreen} />
    <Stack.Screen name="ConfirmDiaryDay" component={ConfirmDayScreen} options={SIGNING_OPTIONS} />
  </Stack.Group>
);
