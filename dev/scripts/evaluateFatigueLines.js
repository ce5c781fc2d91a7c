// Reads one JSON diary per line and writes the app's result for it, for the server's parity test.
const { register } = require('node:module');
const { createInterface } = require('node:readline');
const { pathToFileURL } = require('node:url');

register('./sourceHooks.mjs', pathToFileURL(__filename));

async function main() {
  const { evaluateFatigue } = await import('../../src/domain/fatigue/index.js');
  for await (const line of createInterface({ input: process.stdin })) {
    console.log(JSON.stringify(evaluateFatigue(JSON.parse(line))));
  }
}

main();
