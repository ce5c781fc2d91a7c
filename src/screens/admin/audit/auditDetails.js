import {
  formatDate,
  formatDateTime,
  formatKm,
  formatList,
  formatMoney,
} from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, ROLE_LABELS, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { getTimeZoneLabel } from '../../../utils/timeZones';

// Identifiers mean nothing to a reader, and the entry's sentence already names its record.
const HIDDEN_NAME_PATTERN = /Ids?$|^condition$/;
const DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

const LABELS_BY_NAME = {
  email: 'E-mail',
  fields: 'Changed',
  km: 'Odometer',
  licenceNo: 'Licence number',
};

const FORMATTERS_BY_NAME = {
  cost: formatMoney,
  fields: (name) => getDetailLabel(name).toLowerCase(),
  role: (role) => ROLE_LABELS[role],
  severity: (severity) => DEFECT_SEVERITY_BADGES[severity]?.label,
  timeZone: getTimeZoneLabel,
  type: (type) => VEHICLE_TYPE_LABELS[type],
};

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);
const uncapitalize = (text) => text.charAt(0).toLowerCase() + text.slice(1);

function getDetailLabel(name) {
  const words = name
    .replace(/Km$/, '')
    .replace(/([A-Z])/g, ' $1')
    .replaceAll('_', ' ');
  return LABELS_BY_NAME[name] ?? capitalize(words.toLowerCase());
}

function formatValue(name, value, timeZone) {
  if (value === null || value === '') return 'None';
  if (Array.isArray(value))
    return formatList(value.map((each) => formatValue(name, each, timeZone)));
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number' && /^km$|Km$/.test(name)) return formatKm(value);
  if (typeof value === 'object')
    return formatList(listAuditDetails(value, timeZone).map(joinDetail));
  if (DAY_PATTERN.test(value) && Date.parse(value)) return formatDate(value);
  if (INSTANT_PATTERN.test(value) && Date.parse(value)) return formatDateTime(value, timeZone);
  return FORMATTERS_BY_NAME[name]?.(value) ?? String(value);
}

function joinDetail({ label, before, value }) {
  return before ? `${label}: ${before} to ${value}` : `${label}: ${value}`;
}

/** Returns "Role" for "fromRole" or "toRole" when details holds both, and otherwise null. */
function getPairSuffix(details, key) {
  const suffix = key.match(/^(?:from|to)([A-Z].*)$/)?.[1];
  return suffix && `from${suffix}` in details && `to${suffix}` in details ? suffix : null;
}

/** @returns {{label: string, before?: string, value: string}[]} before is set for a change. */
export function listAuditDetails(details, timeZone) {
  return Object.entries(details).flatMap(([key, value]) => {
    const suffix = getPairSuffix(details, key);
    if (HIDDEN_NAME_PATTERN.test(key) || (suffix && key.startsWith('from'))) return [];

    const name = suffix ? uncapitalize(suffix) : key;
    const detail = { label: getDetailLabel(name), value: formatValue(name, value, timeZone) };
    if (!suffix) return detail;
    return { ...detail, before: formatValue(name, details[`from${suffix}`], timeZone) };
  });
}
