import { Linking } from 'react-native';
import { telephone } from './telephone';

test.each([
  ['(02) 5550-0142', 'tel:0255500142'],
  ['+61 491 570 156', 'tel:+61491570156'],
])('dials %s', async (phoneNumber, expectedUrl) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await telephone.call(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects on a device that cannot make calls', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  await expect(telephone.call('02 5550 0142')).rejects.toThrow('Unable to open URL');
});
