import * as Speech from 'expo-speech';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test('speaks Australian English', () => {
  speech.speak('Turn left.');

  const options = expect.objectContaining({ language: 'en-AU' });
  expect(Speech.speak).toHaveBeenCalledWith('Turn left.', options);
});

test('stops the speech engine', () => {
  speech.stop();

  expect(Speech.stop).toHaveBeenCalled();
});
