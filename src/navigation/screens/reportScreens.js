import { ReportScreen } from '../../screens/common/reports/ReportScreen';
import { ReportsScreen } from '../../screens/common/reports/ReportsScreen';
import { ReportFormScreen } from '../../screens/driver/report/ReportFormScreen';
import { ReportResultScreen } from '../../screens/driver/report/ReportResultScreen';
import { Stack } from '../navigators';

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="ReportForm" component={ReportFormScreen} />
    <Stack.Screen name="ReportResult" component={ReportResultScreen} />
  </Stack.Group>
);
