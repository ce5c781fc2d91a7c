import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { EmptyState, ListRow, ListScreen } from '.';

function renderList({ items, ...query }) {
  return renderComponent(
    <ListScreen
      query={{ data: {}, ...query }}
      items={items}
      renderItem={({ item }) => <ListRow title={item.id} />}
      empty={<EmptyState title="No vehicles" />}
    />,
  );
}

test('shows the empty state when the query returns no items', async () => {
  await renderList({ items: [] });

  expect(screen.getByRole('heading', { name: 'No vehicles' })).toBeVisible();
});

test('shows an error instead of the empty state when the first fetch fails', async () => {
  await renderList({ items: [], data: undefined, error: new Error(), refetch: jest.fn() });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.queryByText('No vehicles')).toBeNull();
});

test('retries a failed next page on request', async () => {
  const fetchNextPage = jest.fn();
  await renderList({
    items: [{ id: 'XQ72LM' }],
    error: new Error(),
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage,
  });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
