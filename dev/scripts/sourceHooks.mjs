// Node module hooks that load src/ as Metro does: ES modules, optional extensions and plain JSON.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

const SOURCE_URL = new URL('../../src/', import.meta.url).href;

// These CommonJS packages set exports.default, which Metro unwraps and Node does not.
const TRANSPILED_PACKAGES = ['react-native-uuid'];

export async function resolve(specifier, context, nextResolve) {
  if (!context.parentURL?.startsWith(SOURCE_URL)) return nextResolve(specifier, context);
  if (TRANSPILED_PACKAGES.includes(specifier)) {
    const { url } = await nextResolve(specifier, context);
    const source = `import exports from '${url}'; export default exports.default;`;
    return { url: `data:text/javascript,${encodeURIComponent(source)}`, shortCircuit: true };
  }
  if (!specifier.startsWith('.') || extname(specifier)) return nextResolve(specifier, context);
  const isFile = existsSync(new URL(`${specifier}.js`, context.parentURL));
  return nextResolve(isFile ? `${specifier}.js` : `${specifier}/index.js`, context);
}

export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_URL)) return nextLoad(url, context);
  const text = await readFile(new URL(url), 'utf8');
  const source = url.endsWith('.json') ? `export default ${text};` : text;
  return { format: 'module', source, shortCircuit: true };
}
