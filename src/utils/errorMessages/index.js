import { ACCOUNTS_MESSAGES } from './accounts';
import { DEFECTS_MESSAGES } from './defects';
import { DELIVERIES_MESSAGES } from './deliveries';
import { DIARY_MESSAGES } from './diary';
import { EVIDENCE_MESSAGES } from './evidence';
import { GENERAL_MESSAGES } from './general';
import { IMPORTS_MESSAGES } from './imports';
import { INSPECTIONS_MESSAGES } from './inspections';
import { INTEGRATIONS_MESSAGES } from './integrations';
import { PAY_MESSAGES } from './pay';
import { REPORTS_MESSAGES } from './reports';
import { ROUTING_MESSAGES } from './routing';
import { SCHEDULE_MESSAGES } from './schedule';
import { SETTINGS_MESSAGES } from './settings';
import { VEHICLES_MESSAGES } from './vehicles';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = {
  ...ACCOUNTS_MESSAGES,
  ...DEFECTS_MESSAGES,
  ...DELIVERIES_MESSAGES,
  ...DIARY_MESSAGES,
  ...EVIDENCE_MESSAGES,
  ...GENERAL_MESSAGES,
  ...IMPORTS_MESSAGES,
  ...INSPECTIONS_MESSAGES,
  ...INTEGRATIONS_MESSAGES,
  ...PAY_MESSAGES,
  ...REPORTS_MESSAGES,
  ...ROUTING_MESSAGES,
  ...SCHEDULE_MESSAGES,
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
