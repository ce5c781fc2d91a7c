import { DefectReportResultScreen } from '../../screens/driver/defect/DefectReportResultScreen';
import { ReportDefectScreen } from '../../screens/driver/defect/ReportDefectScreen';
import { InspectionResultScreen } from '../../screens/driver/inspection/InspectionResultScreen';
import { InspectionReviewScreen } from '../../screens/driver/inspection/InspectionReviewScreen';
import { InspectionSetupScreen } from '../../screens/driver/inspection/InspectionSetupScreen';
import { WalkAroundScreen } from '../../screens/driver/inspection/WalkAroundScreen';
import { ChooseVehiclesScreen } from '../../screens/driver/shift/ChooseVehiclesScreen';
import { EndShiftScreen } from '../../screens/driver/shift/EndShiftScreen';
import { RosterScreen } from '../../screens/driver/shift/RosterScreen';
import { Stack } from '../navigators';

export const driverInspectionScreens = (
  <Stack.Group>
    <Stack.Screen name="InspectionSetup" component={InspectionSetupScreen} />
    <Stack.Screen name="WalkAround" component={WalkAroundScreen} />
    <Stack.Screen name="InspectionReview" component={InspectionReviewScreen} />
    <Stack.Screen name="InspectionResult" component={InspectionResultScreen} />
    <Stack.Screen name="ReportDefect" component={ReportDefectScreen} />
    <Stack.Screen name="DefectReportResult" component={DefectReportResultScreen} />
    <Stack.Screen name="ChooseVehicles" component={ChooseVehiclesScreen} />
    <Stack.Screen name="EndShift" component={EndShiftScreen} />
    <Stack.Screen name="Roster" component={RosterScreen} />
  </Stack.Group>
);
