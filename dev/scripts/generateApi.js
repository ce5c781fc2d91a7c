// Writes the files that the app derives from the server. With --check, fails if any is stale.
const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { PYTHON_PATH, ROOT_DIRECTORY } = require('./paths');

const resolvePath = (relativePath) => path.join(ROOT_DIRECTORY, relativePath);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

async function generateFiles() {
  const { default: generateTypes, astToString } = await import('openapi-typescript');
  const openApi = execFileSync(PYTHON_PATH, ['-m', 'haulbook', 'openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return {
    'server/openapi.json': openApi,
    'src/services/schema.d.ts': astToString(await generateTypes(JSON.parse(openApi))),
    'src/domain/fatigue/rules.json': readText('server/haulbook/fatigue/rules.json'),
    'src/domain/complianceThresholds.json': readText('server/haulbook/compliance/thresholds.json'),
  };
}

async function main() {
  const isCheck = process.argv.includes('--check');
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      writeFileSync(resolvePath(relativePath), content);
    } else if (readText(relativePath) !== content) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

main();
