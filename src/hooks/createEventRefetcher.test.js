import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createEventRefetcher } from './createEventRefetcher';

const FETCH_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());

function observeQuery(options) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve({}), FETCH_DURATION_MS)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: ['today'],
    queryFn,
    initialData: {},
    staleTime: Infinity,
    ...options,
  });
  observer.subscribe(() => {});
  return { queryFn, handleEvent: createEventRefetcher(queryClient) };
}

test('refetches an affected query at once', () => {
  const { queryFn, handleEvent } = observeQuery({ meta: { isFleetWide: true } });

  handleEvent(['alerts', 'today']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('leaves a query of another resource alone', () => {
  const { queryFn, handleEvent } = observeQuery();

  handleEvent(['alerts']);

  expect(queryFn).not.toHaveBeenCalled();
});

test('answers a burst of events with one more refetch', async () => {
  const { queryFn, handleEvent } = observeQuery();

  for (let index = 0; index < 50; index += 1) handleEvent(['today']);
  await jest.advanceTimersByTimeAsync(10 * FETCH_DURATION_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('pauses a fleet-wide query for twenty times the duration of its refetch', async () => {
  const { queryFn, handleEvent } = observeQuery({ meta: { isFleetWide: true } });

  handleEvent(['today']);
  handleEvent(['today']);

  await jest.advanceTimersByTimeAsync(20 * FETCH_DURATION_MS);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2 * FETCH_DURATION_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
