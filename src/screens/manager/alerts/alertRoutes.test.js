import { TIME_ZONE } from '../../../../dev/testing/builders';
import { buildAlert } from '../../../../dev/testing/managerBuilders';
import { getAlertRoute } from './alertRoutes';

test.each([
  ['defect', ['Defect', { defectId: 'subject' }]],
  ['vehicle', ['Vehicle', { vehicleId: 'subject' }]],
  ['driver', ['Driver', { driverId: 'subject' }]],
  ['shift', ['Shift', { shiftId: 'subject' }]],
  ['camera_event', ['CameraEvent', { cameraEventId: 'subject' }]],
  ['rejected_item', ['RejectedItem', { rejectedItemId: 'subject' }]],
])('opens a %s subject', (subjectType, expectedRoute) => {
  const alert = buildAlert({ subjectType, subjectId: 'subject' });

  expect(getAlertRoute(alert, TIME_ZONE)).toEqual(expectedRoute);
});

test('opens the diary on the local day of a fatigue alert', () => {
  const alert = buildAlert({ kind: 'fatigue', driverId: 'tom', raisedAt: '2027-02-28T19:00:00Z' });

  expect(getAlertRoute(alert, TIME_ZONE)).toEqual([
    'DriverDiary',
    { driverId: 'tom', dayKey: '2027-03-01' },
  ]);
});
