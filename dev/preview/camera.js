import { chooseFile } from './chooseFile';

const WHEEL_NUT_COUNT = 10;
const CARTON_COLUMN_COUNT = 3;
const CARTON_ROW_COUNT = 3;

function fillCircle(context, x, y, radius, color) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function fillRectangle(context, bounds, color) {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

function drawWheel(context) {
  fillRectangle(context, [0, 0, 1200, 900], '#6b7280');
  fillCircle(context, 600, 470, 430, '#1f232b');
  fillCircle(context, 600, 470, 260, '#b4bac6');
  fillCircle(context, 600, 470, 95, '#565d6b');
  for (let index = 0; index < WHEEL_NUT_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / WHEEL_NUT_COUNT;
    fillCircle(context, 600 + 170 * Math.cos(angle), 470 + 170 * Math.sin(angle), 20, '#3d434f');
  }
}

function drawPallet(context) {
  fillRectangle(context, [0, 0, 1200, 900], '#c3cad4');
  fillRectangle(context, [0, 700, 1200, 200], '#7d8490');
  for (let column = 0; column < CARTON_COLUMN_COUNT; column += 1) {
    const x = 273 + 220 * column;
    for (let row = 0; row < CARTON_ROW_COUNT; row += 1) {
      const y = 150 + 186 * row;
      fillRectangle(context, [x, y, 214, 180], (row + column) % 2 ? '#c49a62' : '#d2aa73');
      fillRectangle(context, [x + 92, y, 30, 70], '#a67c46');
      fillRectangle(context, [x + 130, y + 115, 64, 44], '#f4f1ea');
    }
    fillRectangle(context, [255 + 305 * column, 730, 80, 50], '#1f4f96');
  }
  fillRectangle(context, [255, 706, 690, 26], '#2b66bd');
  fillRectangle(context, [255, 778, 690, 20], '#2b66bd');
}

function isDefectFormOpen() {
  return document.querySelector('[aria-label="How serious is it?"]')?.checkVisibility();
}

function renderPhoto() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
  const drawSubject = isDefectFormOpen() ? drawWheel : drawPallet;
  drawSubject(canvas.getContext('2d'));
  return canvas.toDataURL('image/jpeg');
}

/** The camera draws a wheel for a defect, or else freight. The library is the file dialog. */
export const camera = {
  takePhoto: async () => ({ uri: renderPhoto() }),

  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && { uri: URL.createObjectURL(file) };
  },

  recoverPhoto: async () => null,
};
