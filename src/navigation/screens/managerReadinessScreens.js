import { AuditReadinessScreen } from '../../screens/manager/readiness/AuditReadinessScreen';
import { EvidenceExportsScreen } from '../../screens/manager/readiness/EvidenceExportsScreen';
import { KpiScreen } from '../../screens/manager/readiness/KpiScreen';
import { Stack } from '../navigators';

export const managerReadinessScreens = (
  <Stack.Group>
    <Stack.Screen name="AuditReadiness" component={AuditReadinessScreen} />
    <Stack.Screen name="Kpi" component={KpiScreen} />
    <Stack.Screen name="EvidenceExports" component={EvidenceExportsScreen} />
  </Stack.Group>
);
