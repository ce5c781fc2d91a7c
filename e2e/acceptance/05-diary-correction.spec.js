const { correctEndTime, getDiary, writeActivityChanges } = require('../support/diarySteps');
const { expect, test } = require('../support/fixtures');

test('a corrected end time links to the original, which stays visible', async ({
  server,
  openPhone,
}) => {
  const { users } = await server.createFleet();
  const [original] = await writeActivityChanges(server, users.mia, [
    ['work', 3],
    ['rest', 1],
  ]);
  const phone = await openPhone(users.mia);
  await phone.openTab('Diary');

  await correctEndTime(phone, /Work · 3:00 am/, '05:20');

  await expect(phone.getText('Work · 3:00 am – 5:20 am')).toBeVisible();
  await expect(phone.getText('Work 3:00 am – 5:00 am')).toBeVisible();
  await expect
    .poll(async () => (await getDiary(server, users.mia)).entries)
    .toEqual(
      expect.arrayContaining([
        original,
        expect.objectContaining({ correctsId: original.id, end: '2027-02-28T18:20:00Z' }),
      ]),
    );
});
