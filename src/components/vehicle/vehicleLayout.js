// Drawing units. Vehicles face left, and each has its own origin at its front.
export const GROUND_Y = 101;
export const DRAWING_HEIGHT = 104;

// hitchX is the origin of the next vehicle. markers holds the centre of each checklist marker.
export const SHAPES = {
  primeMover: {
    length: 154,
    hitchX: 106,
    markers: {
      lights: [5, 68],
      brakes: [35, 87],
      fluids: [34, 49],
      mirrors: [62, 28],
      load_restraint: [98, 38],
      tyres: [106, 87],
      coupling: [132, 63],
    },
  },
  rigid: {
    length: 214,
    hitchX: 214,
    markers: {
      lights: [4, 70],
      brakes: [36, 87],
      fluids: [72, 72],
      mirrors: [14, 34],
      load_restraint: [136, 36],
      tyres: [150, 87],
      coupling: [208, 75],
    },
  },
  semiTrailer: {
    length: 204,
    hitchX: 204,
    markers: {
      lights: [200, 58],
      brakes: [128, 87],
      fluids: [84, 74],
      mirrors: [18, 24],
      load_restraint: [102, 34],
      tyres: [172, 87],
      coupling: [20, 64],
    },
  },
  leadTrailer: {
    length: 184,
    hitchX: 136,
    markers: {
      lights: [180, 70],
      brakes: [110, 87],
      fluids: [72, 74],
      mirrors: [18, 24],
      load_restraint: [66, 34],
      tyres: [146, 87],
      coupling: [20, 64],
    },
  },
  dogTrailer: {
    length: 194,
    hitchX: 194,
    markers: {
      lights: [190, 56],
      brakes: [56, 87],
      fluids: [104, 76],
      mirrors: [46, 24],
      load_restraint: [110, 34],
      tyres: [160, 87],
      coupling: [12, 76],
    },
  },
};

function getShapeName(type, previousShapeName, isTowing) {
  if (type === 'prime_mover') return 'primeMover';
  if (type !== 'trailer') return 'rigid';
  if (previousShapeName === 'rigid' || previousShapeName === 'dogTrailer') return 'dogTrailer';
  return isTowing ? 'leadTrailer' : 'semiTrailer';
}

/** Returns the shape and x offset of each vehicle in a combination, and their total length. */
export function layOutCombination(types) {
  const units = [];
  types.forEach((type, index) => {
    const previous = units.at(-1);
    const shapeName = getShapeName(type, previous?.shapeName, index < types.length - 1);
    const x = previous ? previous.x + previous.hitchX : 0;
    units.push({ ...SHAPES[shapeName], shapeName, x });
  });
  return { units, length: Math.max(0, ...units.map((unit) => unit.x + unit.length)) };
}

const FRAME_MARGIN = 16;
const MAX_FRAME_SCALE = 1.08;

/** Returns the scale and left edge, in drawing units, of a view that shows activeUnit whole. */
export function frameUnit({ activeUnit, combinationLength, viewWidth }) {
  const scale = Math.min(MAX_FRAME_SCALE, viewWidth / (activeUnit.length + 2 * FRAME_MARGIN));
  const frameWidth = viewWidth / scale;
  const maxLeft = combinationLength + FRAME_MARGIN - frameWidth;
  if (maxLeft < -FRAME_MARGIN) return { scale, left: (combinationLength - frameWidth) / 2 };
  const centredLeft = activeUnit.x + (activeUnit.length - frameWidth) / 2;
  return { scale, left: Math.min(Math.max(centredLeft, -FRAME_MARGIN), maxLeft) };
}
