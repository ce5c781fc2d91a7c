import { buildIntegration } from '../../dev/testing/integrationBuilders';
import { getIntegrationState } from './integration';

const EARLIER = '2027-03-01T05:00:00+11:00';
const LATER = '2027-03-01T06:00:00+11:00';

test.each([
  ['off', { isEnabled: false, lastErrorAt: LATER }],
  ['needsKey', { keySuffix: null, lastSuccessAt: LATER }],
  ['waiting', {}],
  ['failing', { lastSuccessAt: EARLIER, lastErrorAt: LATER }],
  ['on', { lastSuccessAt: LATER, lastErrorAt: EARLIER }],
])('the state is %s for %j', (expectedState, overrides) => {
  const integration = buildIntegration({ keySuffix: '7Qx2', ...overrides });

  expect(getIntegrationState(integration)).toBe(expectedState);
});
