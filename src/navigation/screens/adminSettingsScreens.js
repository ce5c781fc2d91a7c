import { AuditLogScreen } from '../../screens/admin/audit/AuditLogScreen';
import { ChecklistEditorScreen } from '../../screens/admin/checklists/ChecklistEditorScreen';
import { ChecklistsScreen } from '../../screens/admin/checklists/ChecklistsScreen';
import { AdminScreen } from '../../screens/admin/home/AdminScreen';
import { OperatorSettingsScreen } from '../../screens/admin/settings/OperatorSettingsScreen';
import { VehicleFormScreen } from '../../screens/admin/vehicles/VehicleFormScreen';
import { Stack } from '../navigators';

export const adminSettingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="Checklists" component={ChecklistsScreen} />
    <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
    <Stack.Screen name="OperatorSettings" component={OperatorSettingsScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </Stack.Group>
);
