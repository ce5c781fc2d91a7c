import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { MINUTE_MS } from '../../utils/time';
import { QueryState, Text } from '.';

const NETWORK_ERROR = { code: 'network_unreachable' };

function renderQuery(query) {
  return renderComponent(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>);
}

test('shows a skeleton before there is data', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('offers a retry when the first fetch fails', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: NETWORK_ERROR, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps the data and shows its age when a refetch fails', async () => {
  await renderQuery({
    data: 'Mia',
    error: NETWORK_ERROR,
    dataUpdatedAt: Date.now() - 12 * MINUTE_MS,
  });

  expect(screen.getByText('Mia')).toBeVisible();
  expect(
    screen.getByRole('alert', { name: 'No signal. Showing what was loaded 12 min ago' }),
  ).toBeVisible();
});

test('shows one banner when a nested query is stale too', async () => {
  const query = { data: 'Mia', error: NETWORK_ERROR, dataUpdatedAt: Date.now() };

  await renderComponent(
    <QueryState query={query}>
      {() => <QueryState query={query}>{() => null}</QueryState>}
    </QueryState>,
  );

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});
