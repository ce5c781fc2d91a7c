import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const RECORD_TABLES = [
  'diary_annotations',
  'diary_confirmations',
  'load_sheets',
  'pods',
  'reports',
];

const listIds = (rows) => rows.map(({ id }) => id).sort();

/** Adds subtests that compare the database and the file store with what the driver wrote. */
export async function checkDelivery(context, { backend, phone, steps, pings, errorCodes }) {
  const { queryRows } = backend.postgres;
  const listPayloads = (table) =>
    steps.filter(({ write }) => write.table === table).map(({ write }) => write.payload);
  const assertIds = async (sql, expectedRows) =>
    assert.deepEqual(listIds(await queryRows(sql)), listIds(expectedRows), sql);
  const assertCount = async (source, count) =>
    assert.deepEqual(await queryRows(`SELECT count(*) FROM ${source}`), [{ count }], source);
  const inspections = listPayloads('inspections').flatMap((payload) => payload.inspections);
  const defectReportCount = listPayloads('defect_reports').length;
  const shiftCount = listPayloads('shift_starts').length;
  const photos = steps.flatMap((step) => step.photos);
  context.diagnostic(`${steps.length} records, ${photos.length} photos, ${pings.length} pings`);

  await context.test('no item or photo is marked failed', () => assert.deepEqual(errorCodes, []));

  await context.test('the server rejected no item', () => assertCount('rejected_items', 0));

  await context.test('every write has one receipt', () =>
    assertIds(
      'SELECT item_id AS id FROM receipts',
      steps.map(({ write }) => write.payload),
    ),
  );

  await context.test('every record is stored once', async () => {
    for (const table of RECORD_TABLES)
      await assertIds(`SELECT id FROM ${table}`, listPayloads(table));
    await assertIds('SELECT id FROM inspections', inspections);
    await assertIds('SELECT id FROM diary_entries', [
      ...listPayloads('diary_entries'),
      ...listPayloads('diary_corrections').flatMap(({ entries }) => entries),
    ]);
  });

  await context.test('every defect has one event per report, and one alert', async () => {
    // Every pre-trip of the combination repeats one known defect.
    await assertCount('defects', defectReportCount + 1);
    await assertCount('defect_events', defectReportCount + shiftCount);
    await assertCount("alerts WHERE subject_type = 'defect'", defectReportCount + 1);
  });

  await context.test('no alert is repeated', () =>
    assertCount(
      '(SELECT FROM alerts GROUP BY condition, subject_id HAVING count(*) > 1) AS repeated',
      0,
    ),
  );

  await context.test('every shift is closed, with one use of each vehicle', async () => {
    await assertCount('shifts', shiftCount);
    await assertCount("shifts WHERE status = 'closed'", shiftCount);
    await assertCount('vehicle_uses', 3 * shiftCount);
    await assertCount('vehicle_uses WHERE end_odometer_km > start_odometer_km', 2 * shiftCount);
  });

  await context.test('every stop has its outcome', async () => {
    await assertCount("stops WHERE status = 'delivered'", listPayloads('pods').length);
    await assertCount("stops WHERE status = 'failed'", listPayloads('stop_failures').length);
  });

  await context.test('every load sheet was applied before its proof of delivery', () =>
    assertCount("pods WHERE load ->> 'items' = '7 pallets'", listPayloads('load_sheets').length),
  );

  await context.test('every ping is stored once', () => assertCount('pings', pings.length));

  await context.test('every photo is stored with its SHA-256', async () => {
    const storedPhotos = readdirSync(backend.storageDirectory, { recursive: true })
      .filter((name) => name.endsWith('-full'))
      .map((name) => {
        const content = readFileSync(path.join(backend.storageDirectory, name));
        return [path.basename(name, '-full'), createHash('sha256').update(content).digest('hex')];
      });
    assert.deepEqual(new Map(storedPhotos), new Map(photos.map(({ id, sha256 }) => [id, sha256])));
    await assertIds('SELECT id FROM photos WHERE uploaded_at IS NOT NULL', photos);
  });

  await context.test('no photo is left on the phone', () =>
    assert.deepEqual(phone.listPhotoFiles(), []),
  );

  await context.test('the API never responded with 500', () =>
    assert.doesNotMatch(backend.api.readLog(), /"status": ?500/),
  );
}
