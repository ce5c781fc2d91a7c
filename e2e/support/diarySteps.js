const { randomUUID } = require('node:crypto');

const HOUR_MS = 3_600_000;

/** Stores activity changes on the server. Each is [activity, hours before the server's time]. */
async function writeActivityChanges(server, login, changes) {
  const request = await server.connectAs(login);
  const now = await server.getTime();
  const entries = [];
  for (const [activity, hoursAgo] of changes) {
    const start = new Date(now - hoursAgo * HOUR_MS).toISOString();
    const body = { id: randomUUID(), activity, start, recordedAt: start };
    entries.push(await request('POST', '/diary', body));
  }
  return entries;
}

async function getDiary(server, login) {
  const request = await server.connectAs(login);
  return request('GET', '/diary');
}

/** Corrects the end of the entry whose row matches rowName, from the Diary tab. */
async function correctEndTime(phone, rowName, timeOfDay) {
  await phone.tap(rowName);
  await phone.tap(/Correct this entry/);
  await phone.pick(/^End time/, timeOfDay);
  await phone.tap('Forgot to tap');
  await phone.tap('Save correction');
}

module.exports = { correctEndTime, getDiary, writeActivityChanges };
