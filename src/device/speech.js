import * as Speech from 'expo-speech';

export const speech = {
  /** Queues text behind whatever is being spoken. */
  speak(text) {
    // With its own audio session, iOS lowers other audio, such as the radio, while it speaks.
    Speech.speak(text, { language: 'en-AU', useApplicationAudioSession: false });
  },

  stop: () => Speech.stop(),
};
