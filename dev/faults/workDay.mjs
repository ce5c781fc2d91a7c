// Builds a driver's writes in the shapes that the app's hooks submit.
import { createHash, randomUUID } from 'node:crypto';
import { buildWalkAround } from '../../src/domain/inspection.js';
import { createDraft } from '../../src/domain/inspectionDraft.js';
import { MINUTE_MS, toIsoString } from '../../src/utils/time.js';
import { createRandom } from './random.mjs';

const SHIFT_MINUTES = 14 * 60;
const STOP_INTERVAL_MINUTES = 32;
const DAILY_DISTANCE_KM = 600;
const POSITION = { lat: -34.754812, lng: 149.718634 };
const NOTE = 'Checked with the depot. Pallet wrap torn on the left side, photographed at the dock.';

function buildSignature(pointCount) {
  const random = createRandom('signature');
  const buildPoint = () => [100 + random.nextInteger(240), 100 + random.nextInteger(80)];
  return { width: 340, height: 180, strokes: [Array.from({ length: pointCount }, buildPoint)] };
}

/** Collects the writes of one day as steps: {time, write, photos}. */
function createRecorder({ start, photoBase64, signaturePointCount }) {
  const steps = [];
  const photosById = new Map();
  const getTime = (minute) => Date.parse(start) + minute * MINUTE_MS;

  return {
    steps,
    getTime,
    date: start.slice(0, 10),
    signature: buildSignature(signaturePointCount),
    formatTime: (minute) => toIsoString(getTime(minute)),

    takePhoto() {
      const id = randomUUID();
      // Decoders ignore bytes after a JPEG, so the id makes each photo's content distinct.
      const content = Buffer.concat([Buffer.from(photoBase64, 'base64'), Buffer.from(id)]);
      const sha256 = createHash('sha256').update(content).digest('hex');
      photosById.set(id, { id, content, sha256 });
      return { id, sha256, source: 'camera' };
    },

    /** Adds a write with the photos taken since the previous one, and returns its payload. */
    addWrite(minute, table, fields, options) {
      const payload = { id: randomUUID(), ...fields };
      const summary = { title: table, subtitle: 'XQ72LM · YT41KP', icon: 'truck-outline' };
      const write = { table, payload, summary, photoIds: [...photosById.keys()], ...options };
      steps.push({ time: getTime(minute), write, photos: [...photosById.values()] });
      photosById.clear();
      return payload;
    },
  };
}

function changeActivity(recorder, minute, activity) {
  const start = recorder.formatTime(minute);
  const entry = { activity, start, ...POSITION, recordedAt: start };
  return recorder.addWrite(minute, 'diary_entries', entry);
}

function confirmDay(recorder) {
  const { date, signature } = recorder;
  const confirmedAt = recorder.formatTime(SHIFT_MINUTES);
  recorder.addWrite(SHIFT_MINUTES, 'diary_confirmations', { date, signature, confirmedAt });
}

function amendEntry(recorder, minute, entry) {
  const recordedAt = recorder.formatTime(minute);
  const options = { dependsOnId: entry.id };
  const annotation = { entryId: entry.id, note: NOTE, recordedAt };
  recorder.addWrite(minute, 'diary_annotations', annotation, options);
  const replacement = {
    id: randomUUID(),
    correctsId: entry.id,
    activity: 'rest',
    start: entry.start,
  };
  const correction = { entries: [replacement], reason: 'Tapped the wrong activity', recordedAt };
  recorder.addWrite(minute, 'diary_corrections', correction, options);
}

function signWalkAround(recorder, minute, { driver, hasDefect = false, ...options }) {
  const draft = createDraft({ ...options, now: recorder.getTime(minute - 8) });
  for (const { answers, checklist } of draft.sections) {
    checklist.items.forEach(({ code }) => (answers[code] = { result: 'pass' }));
  }
  if (hasDefect) {
    const photos = [recorder.takePhoto(), recorder.takePhoto()];
    draft.sections[0].answers.lights = { result: 'defect', severity: 'minor', note: NOTE, photos };
  }
  const payload = buildWalkAround(
    { ...draft, signature: recorder.signature },
    { signedAt: recorder.getTime(minute), clockOffsetMs: 0, position: POSITION },
  );
  const localData = { sections: draft.sections, driver: { id: driver.id, name: driver.name } };
  return recorder.addWrite(minute, 'inspections', payload, { localData });
}

function visitStop(recorder, minute, { stop, index, driver }) {
  const addStopWrite = (table, fields) =>
    recorder.addWrite(
      minute,
      table,
      { stopId: stop.id, ...fields },
      { localData: { stop, driverName: driver.name } },
    );

  addStopWrite('stop_arrivals', { arrivedAt: recorder.formatTime(minute) });
  const capturedAt = recorder.formatTime(minute + 5);
  if (index === 5) return addStopWrite('stop_failures', { failedAt: capturedAt, reason: NOTE });
  if (index % 4 === 0) {
    addStopWrite('load_sheets', { items: '7 pallets', photos: [recorder.takePhoto()], capturedAt });
  }
  const proof = { receiverName: 'Jo Marsh', signature: recorder.signature, ...POSITION };
  const photos = [recorder.takePhoto()];
  return addStopWrite('pods', { stopRevision: stop.revision, capturedAt, ...proof, photos });
}

function reportProblems(recorder, minute, vehicleId) {
  const time = recorder.formatTime(minute);
  const defect = {
    itemCode: 'other',
    severity: 'minor',
    note: NOTE,
    signature: recorder.signature,
  };
  const localData = { itemLabel: 'Other' };
  const defectPhotos = [recorder.takePhoto()];
  recorder.addWrite(
    minute,
    'defect_reports',
    { vehicleId, ...defect, photos: defectPhotos, reportedAt: time },
    { localData },
  );
  const report = { type: 'damage', description: NOTE, photos: [recorder.takePhoto()] };
  recorder.addWrite(minute, 'reports', { vehicleId, ...report, occurredAt: time });
}

/** Returns the steps of a day with diary entries only. */
export function buildDiaryDay(options) {
  const recorder = createRecorder(options);
  for (let hour = 0; hour < 14; hour += 1) {
    changeActivity(recorder, hour * 60, ['work', 'drive', 'drive', 'rest'][hour % 4]);
  }
  changeActivity(recorder, SHIFT_MINUTES, 'rest');
  confirmDay(recorder);
  return recorder.steps;
}

/** Returns the steps and pings of a 14-hour shift that uses every sync table. */
function buildWorkDay({ driver, overview, runSheet, shiftId, dayIndex, ...options }) {
  const recorder = createRecorder(options);
  const [primeMover, trailer, rigid] = ['prime_mover', 'trailer', 'rigid'].map((type) =>
    overview.vehicles.find((vehicle) => vehicle.type === type),
  );
  const combination = [primeMover, trailer];
  const startKm = primeMover.odometerKm + dayIndex * DAILY_DISTANCE_KM;
  const endKm = startKm + DAILY_DISTANCE_KM;
  const rigidKm = rigid.odometerKm + dayIndex * 10;
  const swapMinute = SHIFT_MINUTES - 20;
  const signInspection = (minute, details) =>
    signWalkAround(recorder, minute, { driver, overview, shiftId, ...details });
  const describeUse = (walkAround) => {
    const [vehicleId, ...trailerIds] = walkAround.inspections.map((each) => each.vehicleId);
    const preTripIds = walkAround.inspections.map(({ id }) => id);
    return { shiftId, vehicleId, trailerIds, preTripIds, odometerKm: walkAround.odometerKm };
  };

  changeActivity(recorder, -8, 'work');
  const preTrip = signInspection(0, {
    kind: 'pre',
    vehicles: combination,
    odometerKm: startKm,
    hasDefect: true,
  });
  const start = { ...describeUse(preTrip), startedAt: recorder.formatTime(0) };
  const startId = recorder.addWrite(0, 'shift_starts', start, { dependsOnId: preTrip.id }).id;

  runSheet.stops.forEach((stop, index) => {
    const minute = 10 + index * STOP_INTERVAL_MINUTES;
    const entry = changeActivity(recorder, minute, ['drive', 'work', 'drive', 'rest'][index % 4]);
    if (index === 1) amendEntry(recorder, minute + 1, entry);
    if (index === 2) reportProblems(recorder, minute + 1, primeMover.id);
    visitStop(recorder, minute + 20, { stop, index, driver });
  });

  signInspection(swapMinute - 10, { kind: 'post', vehicles: combination, odometerKm: endKm });
  const rigidPreTrip = signInspection(swapMinute, {
    kind: 'pre',
    vehicles: [rigid],
    odometerKm: rigidKm,
  });
  const swappedAt = recorder.formatTime(swapMinute);
  const swap = { ...describeUse(rigidPreTrip), swappedAt, endOdometerKm: endKm };
  recorder.addWrite(swapMinute, 'vehicle_swaps', swap, { dependsOnId: rigidPreTrip.id });

  changeActivity(recorder, SHIFT_MINUTES, 'rest');
  const close = { shiftId, closedAt: recorder.formatTime(SHIFT_MINUTES), odometerKm: rigidKm + 10 };
  recorder.addWrite(SHIFT_MINUTES, 'shift_closes', close, { dependsOnId: startId });
  confirmDay(recorder);

  const pings = Array.from({ length: SHIFT_MINUTES }, (_, minute) => ({
    vehicleId: minute < swapMinute ? primeMover.id : rigid.id,
    ts: recorder.formatTime(minute),
    ...{ ...POSITION, speedKmh: 87.41999816894531, headingDeg: 213.6999969482422, accuracyM: 8.5 },
  }));
  return { steps: recorder.steps, pings };
}

/** Returns one work day for each rostered shift. */
export function buildWorkDays({ roster, driver, overview, runSheets, signaturePointCount }) {
  return roster.shifts.map(({ id: shiftId, start }, dayIndex) =>
    buildWorkDay({
      ...{ driver, overview, shiftId, start, dayIndex, signaturePointCount },
      runSheet: runSheets[dayIndex],
      photoBase64: roster.photoBase64,
    }),
  );
}
