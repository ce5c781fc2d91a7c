import { ACCOUNTS_MESSAGES } from './accounts';
import { DEFECTS_MESSAGES } from './defects';
import { DIARY_MESSAGES } from './diary';
import { GENERAL_MESSAGES } from './general';
import { INSPECTIONS_MESSAGES } from './inspections';
import { SETTINGS_MESSAGES } from './settings';
import { VEHICLES_MESSAGES } from './vehicles';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  ...ACCOUNTS_MESSAGES,
  ...DEFECTS_MESSAGES,
  ...DIARY_MESSAGES,
  ...GENERAL_MESSAGES,
  ...INSPECTIONS_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...VEHICLES_MESSAGES,
};

/** Returns the words that a user sees for an error, or for anything else with a `code`. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? FALLBACK_MESSAGE;
}

export function isNetworkError(error) {
  return error?.code === 'network_unreachable';
}
