export const speech = {
  speak(text) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = 'en-AU';
    speechSynthesis.speak(utterance);
  },

  stop: () => speechSynthesis.cancel(),
};
