// Node module hooks that load src/ as Metro does: ES modules, optional extensions and plain JSON.
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

const SOURCE_URL = new URL('../../src/', import.meta.url).href;

export function resolve(specifier, context, nextResolve) {
  const isSourceImport = context.parentURL?.startsWith(SOURCE_URL) && specifier.startsWith('.');
  const needsExtension = isSourceImport && extname(specifier) === '';
  return nextResolve(needsExtension ? `${specifier}.js` : specifier, context);
}

export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_URL)) return nextLoad(url, context);
  const text = await readFile(new URL(url), 'utf8');
  const source = url.endsWith('.json') ? `export default ${text};` : text;
  return { format: 'module', source, shortCircuit: true };
}
