// Exports the iOS and Android bundles, and fails if either holds a module from dev/ or e2e/.
const { execSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('./paths');

const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|e2e|testdata)\/|^\/?src\/.*\.test\.js$/;
const APP_SOURCE_PATTERN = /^\/?App\.js$/;

function listBundledSources(platform) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// React Native ships no Hermes compiler for Arm Linux.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeFlag = hasHermesCompiler ? '' : '--no-bytecode';

execSync(`expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`${platform} source map does not list App.js, so its paths cannot be checked`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`${platform} bundle holds unshipped modules: ${unshippedSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
