const { execSync } = require('node:child_process');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/scripts/paths');

/** Builds the preview that the tests load. Set SKIP_PREVIEW_EXPORT when only tests have changed. */
module.exports = function exportPreview() {
  if (process.env.SKIP_PREVIEW_EXPORT) return;
  execSync('npx expo export --platform web --no-minify', {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};
