import { getDayKey } from '../../../utils/time';

const SUBJECT_ROUTES = {
  defect: { name: 'Defect', paramName: 'defectId' },
  vehicle: { name: 'Vehicle', paramName: 'vehicleId' },
  driver: { name: 'Driver', paramName: 'driverId' },
  shift: { name: 'Shift', paramName: 'shiftId' },
  report: { name: 'Report', paramName: 'reportId' },
  camera_event: { name: 'CameraEvent', paramName: 'cameraEventId' },
  rejected_item: { name: 'RejectedItem', paramName: 'rejectedItemId' },
};

/** Returns the arguments of the navigate call that opens an alert's subject. */
export function getAlertRoute(alert, timeZone) {
  if (alert.kind === 'fatigue') {
    const dayKey = getDayKey(alert.raisedAt, timeZone);
    return ['DriverDiary', { driverId: alert.driverId, dayKey }];
  }
  const { name, paramName } = SUBJECT_ROUTES[alert.subjectType];
  return [name, { [paramName]: alert.subjectId }];
}
