import { RejectedItemScreen } from '../../screens/manager/alerts/RejectedItemScreen';
import { DefectScreen } from '../../screens/manager/defects/DefectScreen';
import { DefectsScreen } from '../../screens/manager/defects/DefectsScreen';
import { DeferDefectScreen } from '../../screens/manager/defects/DeferDefectScreen';
import { NoRepairNeededScreen } from '../../screens/manager/defects/NoRepairNeededScreen';
import { RaiseDefectResultScreen } from '../../screens/manager/defects/RaiseDefectResultScreen';
import { RaiseDefectScreen } from '../../screens/manager/defects/RaiseDefectScreen';
import { RecordRepairScreen } from '../../screens/manager/defects/RecordRepairScreen';
import { InspectionsScreen } from '../../screens/manager/inspections/InspectionsScreen';
import { ShiftScreen } from '../../screens/manager/shifts/ShiftScreen';
import { Stack } from '../navigators';

export const managerDefectScreens = (
  <Stack.Group>
    <Stack.Screen name="Inspections" component={InspectionsScreen} />
    <Stack.Screen name="Defects" component={DefectsScreen} />
    <Stack.Screen name="Defect" component={DefectScreen} />
    <Stack.Screen name="RecordRepair" component={RecordRepairScreen} />
    <Stack.Screen name="NoRepairNeeded" component={NoRepairNeededScreen} />
    <Stack.Screen name="DeferDefect" component={DeferDefectScreen} />
    <Stack.Screen name="RaiseDefect" component={RaiseDefectScreen} />
    <Stack.Screen name="RaiseDefectResult" component={RaiseDefectResultScreen} />
    <Stack.Screen name="Shift" component={ShiftScreen} />
    <Stack.Screen name="RejectedItem" component={RejectedItemScreen} />
  </Stack.Group>
);
