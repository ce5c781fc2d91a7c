import { VEHICLE_STATUS_BADGES } from '../../../utils/labels';

const ARCHIVED_BADGE = { label: 'Archived', tone: 'neutral' };

export function getVehicleBadge(vehicle) {
  return vehicle.archivedAt ? ARCHIVED_BADGE : VEHICLE_STATUS_BADGES[vehicle.status];
}
