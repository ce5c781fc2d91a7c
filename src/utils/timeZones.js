export const TIME_ZONE_OPTIONS = [
  { value: 'Australia/Sydney', label: 'Sydney and Canberra (NSW, ACT)' },
  { value: 'Australia/Melbourne', label: 'Melbourne (VIC)' },
  { value: 'Australia/Brisbane', label: 'Brisbane (QLD)' },
  { value: 'Australia/Adelaide', label: 'Adelaide (SA)' },
  { value: 'Australia/Perth', label: 'Perth (WA)' },
  { value: 'Australia/Hobart', label: 'Hobart (TAS)' },
  { value: 'Australia/Darwin', label: 'Darwin (NT)' },
  { value: 'Australia/Broken_Hill', label: 'Broken Hill (far west NSW)' },
];

// The server accepts these IANA aliases, but Hermes on iOS throws for a name that is not canonical.
const CANONICAL_TIME_ZONES = {
  'Australia/ACT': 'Australia/Sydney',
  'Australia/Canberra': 'Australia/Sydney',
  'Australia/LHI': 'Australia/Lord_Howe',
  'Australia/North': 'Australia/Darwin',
  'Australia/NSW': 'Australia/Sydney',
  'Australia/Queensland': 'Australia/Brisbane',
  'Australia/South': 'Australia/Adelaide',
  'Australia/Tasmania': 'Australia/Hobart',
  'Australia/Victoria': 'Australia/Melbourne',
  'Australia/West': 'Australia/Perth',
  'Australia/Yancowinna': 'Australia/Broken_Hill',
};

export function getCanonicalTimeZone(timeZone) {
  return CANONICAL_TIME_ZONES[timeZone] ?? timeZone;
}

/** The server accepts every IANA name, so an unlisted one is shown as it is. */
export function getTimeZoneLabel(timeZone) {
  return TIME_ZONE_OPTIONS.find(({ value }) => value === timeZone)?.label ?? timeZone;
}

/** Returns TIME_ZONE_OPTIONS, plus currentTimeZone if it is not among them. */
export function listTimeZoneOptions(currentTimeZone) {
  const isListed = TIME_ZONE_OPTIONS.some(({ value }) => value === currentTimeZone);
  if (isListed) return TIME_ZONE_OPTIONS;
  return [...TIME_ZONE_OPTIONS, { value: currentTimeZone, label: currentTimeZone }];
}
