import { z } from 'zod';
import { buildOptionalSchema } from './validation';

export const SCOPES_BY_KIND = {
  api: ['operations', 'maintenance', 'telematics', 'cameras'],
  fleetbase: ['operations', 'maintenance'],
  traccar: ['telematics', 'cameras'],
};

// Plain HTTP passes, because the server allows it for hosts that its deployment lists.
const urlSchema = z
  .string()
  .regex(/^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i, 'Enter an address such as https://example.com');

const secretSchema = z
  .string()
  .min(16, 'Use 16 characters or more')
  .max(500, 'Use 500 characters or fewer')
  .regex(/^[!-~]+$/, 'Use only letters, digits and punctuation, with no spaces');

export const integrationSchema = z
  .object({
    kind: z.string(),
    name: z.string().trim().min(1, 'Enter a name'),
    scopes: z.array(z.string()).min(1, 'Turn on at least one'),
    isEnabled: z.boolean(),
    url: buildOptionalSchema(urlSchema),
    secret: buildOptionalSchema(secretSchema),
  })
  .refine(({ kind, url, secret }) => url || (kind !== 'fleetbase' && !secret), {
    path: ['url'],
    message: 'Enter the address',
  });

/** Haulbook calls Fleetbase, which never calls back. */
export function usesApiKey({ kind }) {
  return kind !== 'fleetbase';
}

function hasFailedLast({ lastErrorAt, lastSuccessAt }) {
  if (!lastErrorAt) return false;
  return !lastSuccessAt || Date.parse(lastErrorAt) >= Date.parse(lastSuccessAt);
}

/** @returns {'off' | 'needsKey' | 'failing' | 'waiting' | 'on'} */
export function getIntegrationState(integration) {
  if (!integration.isEnabled) return 'off';
  if (!integration.url && !integration.keySuffix) return 'needsKey';
  if (hasFailedLast(integration)) return 'failing';
  return integration.lastSuccessAt ? 'on' : 'waiting';
}
