const { captureState, test } = require('./capture');

test('the manager’s fatigue screen', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('manager');
  await phone.openTab('More');
  await phone.tap(/Fatigue/);
  await captureState(phone, 'manager-fatigue', 'rest soon');
  await phone.tap('Possible breaches');
  await captureState(phone, 'manager-breaches', /over the/);
});
