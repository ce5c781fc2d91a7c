import { createHash } from 'node:crypto';

export const SEED = process.env.FAULTS_SEED ?? '1';

/** Creates a generator whose values depend only on SEED and name. */
export function createRandom(name) {
  let counter = 0;

  function nextInteger(limit) {
    counter += 1;
    const digest = createHash('sha256').update(`${SEED}/${name}/${counter}`).digest();
    return digest.readUInt32BE() % limit;
  }

  function shuffle(values) {
    const remaining = [...values];
    return values.map(() => remaining.splice(nextInteger(remaining.length), 1)[0]);
  }

  return { nextInteger, shuffle };
}
