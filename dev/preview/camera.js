import { chooseFile } from './chooseFile';

const WHEEL_NUT_COUNT = 10;

function drawWheel() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
  const context = canvas.getContext('2d');
  const fillCircle = (x, y, radius, color) => {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  };

  context.fillStyle = '#6b7280';
  context.fillRect(0, 0, canvas.width, canvas.height);
  fillCircle(600, 470, 430, '#1f232b');
  fillCircle(600, 470, 260, '#b4bac6');
  fillCircle(600, 470, 95, '#565d6b');
  for (let index = 0; index < WHEEL_NUT_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / WHEEL_NUT_COUNT;
    fillCircle(600 + 170 * Math.cos(angle), 470 + 170 * Math.sin(angle), 20, '#3d434f');
  }
  return canvas.toDataURL('image/jpeg');
}

/** The camera photographs a drawn wheel; the library is the browser's file dialog. */
export const camera = {
  takePhoto: async () => ({ uri: drawWheel() }),

  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && { uri: URL.createObjectURL(file) };
  },

  recoverPhoto: async () => null,
};
