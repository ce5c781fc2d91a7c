import {
  formatDate,
  formatDateTime,
  formatDayRange,
  formatList,
  formatMoney,
} from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, ROLE_LABELS, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { getTimeZoneLabel } from '../../../utils/timeZones';
import { formatRate } from '../../../utils/payRateLabels';

// Identifiers mean nothing to a reader, and the entry's sentence already holds the other values.
const ID_NAME_PATTERN = /^(driver|vehicle|trailer)Ids?$/;
const HIDDEN_NAME_PATTERN = /Ids?$|^(condition|rego|siteName|firstDay|lastDay)$/;
const UNIT_SUFFIX_PATTERN = /(^km|Km|Kg|M)$/;
const DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

const LABELS_BY_NAME = {
  actualKm: 'Distance',
  effectiveFrom: 'Starts on',
  email: 'E-mail',
  fields: 'Changed',
  hourly: 'Hourly rate',
  isEnabled: 'Exchanges data',
  km: 'Odometer',
  licenceNo: 'Licence number',
  nextServiceDate: 'Next service by',
  nextServiceKm: 'Next service at',
  overtimeAfterHours: 'Overtime after',
  perKm: 'Distance rate',
  telematicsId: 'Telematics ID',
};

const FORMATTERS_BY_NAME = {
  amount: formatMoney,
  cost: formatMoney,
  fields: (name) => getDetailLabel(name).toLowerCase(),
  hourly: (dollars) => `${formatRate(dollars)}/h`,
  overtimeAfterHours: (hours) => `${Number(hours)} h`,
  overtimeMultiplier: (multiplier) => `${Number(multiplier)}×`,
  perKm: (dollars) => `${formatRate(dollars)}/km`,
  role: (role) => ROLE_LABELS[role],
  severity: (severity) => DEFECT_SEVERITY_BADGES[severity]?.label,
  timeZone: getTimeZoneLabel,
  type: (type) => VEHICLE_TYPE_LABELS[type] ?? capitalizeText(type),
};

const NUMBER_FORMAT = new Intl.NumberFormat('en-AU');

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);
const uncapitalizeText = (text) => text.charAt(0).toLowerCase() + text.slice(1);

function getDetailLabel(name) {
  const words = name
    .replace(UNIT_SUFFIX_PATTERN, '')
    .replace(/([A-Z])/g, ' $1')
    .replaceAll('_', ' ');
  return LABELS_BY_NAME[name] ?? capitalizeText(words.toLowerCase());
}

function formatNumber(name, value) {
  const unit = name.match(UNIT_SUFFIX_PATTERN)?.[0].toLowerCase();
  return unit ? `${NUMBER_FORMAT.format(value)} ${unit}` : NUMBER_FORMAT.format(value);
}

function formatValue(name, value, timeZone) {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'object') {
    return formatList(Object.values(value).map((each) => formatValue(name, each, timeZone)));
  }
  if (name in FORMATTERS_BY_NAME) return FORMATTERS_BY_NAME[name](value) ?? value;
  if (typeof value === 'number') return formatNumber(name, value);
  if (DAY_PATTERN.test(value) && Date.parse(value)) return formatDate(value);
  if (INSTANT_PATTERN.test(value) && Date.parse(value)) return formatDateTime(value, timeZone);
  return value;
}

/** Returns "Role" for "fromRole" or "toRole" when details holds both, and otherwise null. */
function getPairSuffix(details, key) {
  const suffix = key.match(/^(?:from|to)([A-Z].*)$/)?.[1];
  return suffix && `from${suffix}` in details && `to${suffix}` in details ? suffix : null;
}

/** A change is either a pair of keys, or an entry of details.changes in the form {from, to}. */
function listFields({ changes = {}, ...details }) {
  const changedFields = Object.entries(changes)
    .filter(([name]) => !ID_NAME_PATTERN.test(name))
    .map(([name, change]) => ({ name, ...change }));
  const otherFields = Object.entries(details).flatMap(([key, value]) => {
    const suffix = getPairSuffix(details, key);
    if (HIDDEN_NAME_PATTERN.test(key) || (suffix && key.startsWith('from'))) return [];
    if (!suffix) return value === null ? [] : { name: key, to: value };
    return { name: uncapitalizeText(suffix), from: details[`from${suffix}`], to: value };
  });
  return [...changedFields, ...otherFields];
}

/** @returns {{label: string, before?: string, value: string}[]} before is set for a change. */
export function listAuditDetails({ periodStart, periodEnd, ...details }, timeZone) {
  const period = periodStart && formatDayRange({ from: periodStart, to: periodEnd });
  return listFields({ ...(period && { period }), ...details }).map(({ name, from, to = null }) => ({
    label: getDetailLabel(name),
    before: from === undefined ? undefined : formatValue(name, from, timeZone),
    value: formatValue(name, to, timeZone),
  }));
}
