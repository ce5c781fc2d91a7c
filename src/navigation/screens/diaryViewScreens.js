import { RoadsideDayScreen } from '../../screens/driver/roadside/RoadsideDayScreen';
import { RoadsideScreen } from '../../screens/driver/roadside/RoadsideScreen';
import { DriverDiaryScreen } from '../../screens/manager/diary/DriverDiaryScreen';
import { Stack } from '../navigators';

export const diaryViewScreens = (
  <Stack.Group>
    <Stack.Screen name="Roadside" component={RoadsideScreen} />
    <Stack.Screen name="RoadsideDay" component={RoadsideDayScreen} />
    <Stack.Screen name="DriverDiary" component={DriverDiaryScreen} />
  </Stack.Group>
);
