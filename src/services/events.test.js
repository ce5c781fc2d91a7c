import { createTestDevice } from '../../dev/testing/testDevice';
import { subscribeToEvents } from './events';

async function startSubscription() {
  jest.useFakeTimers();
  const { network } = createTestDevice();
  const credentials = {
    getAccessToken: async () => 'stored',
    refreshAccessToken: async () => 'renewed',
  };
  const unsubscribe = subscribeToEvents({ network, credentials, onReady() {}, onChange() {} });
  await jest.advanceTimersByTimeAsync(0);
  return { sockets: network.sockets, unsubscribe };
}

test('sends the token as the first message', async () => {
  const { sockets } = await startSubscription();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"stored"}');
});

test('reconnects within 5 s of the connection dropping', async () => {
  const { sockets } = await startSubscription();

  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(sockets).toHaveLength(2);
});

test('phones that lose their connections together reconnect at different times', async () => {
  const phones = [await startSubscription(), await startSubscription()];
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.1).mockReturnValueOnce(0.9);

  phones.forEach(({ sockets }) => sockets[0].onclose({ code: 1012 }));
  await jest.advanceTimersByTimeAsync(3000);

  expect(phones.map(({ sockets }) => sockets.length)).toEqual([2, 1]);
});

test('reconnects at once with a renewed token when the token is refused', async () => {
  const { sockets } = await startSubscription();

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(0);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"renewed"}');
});

test('does not reconnect after unsubscribing', async () => {
  const { sockets, unsubscribe } = await startSubscription();

  unsubscribe();
  sockets[0].onclose({ code: 1000 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
