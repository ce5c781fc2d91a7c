import { IntegrationFormScreen } from '../../screens/admin/integrations/IntegrationFormScreen';
import { IntegrationScreen } from '../../screens/admin/integrations/IntegrationScreen';
import { IntegrationsScreen } from '../../screens/admin/integrations/IntegrationsScreen';
import { Stack } from '../navigators';

export const adminIntegrationScreens = (
  <Stack.Group>
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
    <Stack.Screen name="Integration" component={IntegrationScreen} />
    <Stack.Screen name="IntegrationForm" component={IntegrationFormScreen} />
  </Stack.Group>
);
