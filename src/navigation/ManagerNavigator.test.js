import { screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/testing/builders';
import { renderApp } from '../../dev/testing/renderApp';

// Today is replaced by the names of the stack's routes, which no screen shows.
jest.mock('../screens/manager/today/TodayScreen', () => {
  const { Text } = require('react-native');
  return {
    TodayScreen: ({ navigation }) => (
      <Text testID="route-names">{navigation.getParent().getState().routeNames.join(' ')}</Text>
    ),
  };
});

const ADMIN_ROUTE_NAMES = ['Admin', 'Integrations', 'PayRateForm', 'UserForm', 'VehicleForm'];

test.each([
  ['admin', ADMIN_ROUTE_NAMES],
  ['manager', []],
])('registers the admin routes that the %s role may open', async (role, expectedNames) => {
  await renderApp({ user: buildUser({ role }) });

  const routeNames = (await screen.findByTestId('route-names')).props.children.split(' ');

  expect(ADMIN_ROUTE_NAMES.filter((name) => routeNames.includes(name))).toEqual(expectedNames);
});
