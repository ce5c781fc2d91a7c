const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const VENV_BINARY_DIRECTORY = process.platform === 'win32' ? 'Scripts' : 'bin';

module.exports = {
  ROOT_DIRECTORY,
  PREVIEW_EXPORT_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/dist'),
  PYTHON_PATH: path.join(ROOT_DIRECTORY, 'server/.venv', VENV_BINARY_DIRECTORY, 'python'),
};
