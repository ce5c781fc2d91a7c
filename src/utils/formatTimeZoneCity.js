/** "Broken Hill", from Australia/Broken_Hill. Short enough for a DetailRow. */
export function formatTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
