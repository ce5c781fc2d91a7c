import {
  checkConnection,
  createIntegration,
  deleteIntegration,
  issueApiKey,
  listIntegrations,
  revokeApiKey,
  updateIntegration,
} from '../services/integrations';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const RESOURCES = ['integrations'];

export function useIntegrations() {
  return useApiQuery(['integrations'], listIntegrations);
}

export function useIntegrationActions() {
  return {
    createIntegration: useApiMutation(createIntegration, RESOURCES),
    updateIntegration: useApiMutation(updateIntegration, RESOURCES),
    deleteIntegration: useApiMutation(deleteIntegration, RESOURCES),
    issueApiKey: useApiMutation(issueApiKey, RESOURCES),
    revokeApiKey: useApiMutation(revokeApiKey, RESOURCES),
    checkConnection: useApiMutation(checkConnection, RESOURCES),
  };
}
