import { createId } from '../../src/utils/ids';

export function buildIntegration(overrides) {
  return {
    id: createId(),
    kind: 'api',
    name: 'Depot system',
    scopes: ['operations'],
    isEnabled: true,
    url: null,
    hasSecret: false,
    keySuffix: null,
    lastSuccessAt: null,
    lastErrorAt: null,
    lastErrorCode: null,
    lastErrorDetail: null,
    pendingEventCount: 0,
    ...overrides,
  };
}
