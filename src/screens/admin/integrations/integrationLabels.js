export const KIND_LABELS = {
  api: {
    name: 'Haulbook API',
    icon: 'connection',
    description: 'Any operations, maintenance, telematics or camera system',
  },
  fleetbase: {
    name: 'Fleetbase',
    icon: 'package-variant-closed',
    description: 'Orders become stops, and defects become work orders',
  },
  traccar: {
    name: 'Traccar',
    icon: 'crosshairs-gps',
    description: 'Positions on the Live Map, and alarms as alerts',
  },
};

export const SCOPE_LABELS = {
  operations: {
    name: 'Stops and deliveries',
    icon: 'map-marker-path',
    description: 'Adds stops to shifts, and gets delivery results and proof.',
  },
  maintenance: {
    name: 'Maintenance',
    icon: 'wrench-outline',
    description:
      'Gets defects and vehicle details, and reports work done. A manager still signs repairs.',
  },
  telematics: {
    name: 'Positions',
    icon: 'crosshairs-gps',
    description: 'Sends vehicle positions and odometers.',
  },
  cameras: {
    name: 'Cameras and alarms',
    icon: 'cctv',
    description: 'Sends events, which managers see as alerts.',
  },
};

export const STATE_BADGES = {
  off: { label: 'Off', tone: 'neutral' },
  needsKey: { label: 'Needs a key', tone: 'warning' },
  failing: { label: 'Error', tone: 'danger', icon: 'alert-circle-outline' },
  waiting: { label: 'No calls yet', tone: 'primary' },
  on: { label: 'On', tone: 'success', icon: 'check' },
};

/** Returns the kind's name, or null when the integration already has that name. */
export function describeKind({ kind, name }) {
  const kindName = KIND_LABELS[kind].name;
  return name === kindName ? null : kindName;
}
