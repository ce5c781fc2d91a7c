import { register } from 'node:module';

register('../scripts/sourceHooks.mjs', import.meta.url);
