import { odometerSchema } from './validation';

test.each(['412380', '412,380', '412 380', ' 412380 '])('reads the odometer text %p', (text) => {
  expect(odometerSchema.parse(text)).toBe(412_380);
});

test.each(['', '412380.5', '4123,8', '-5', '99999999', 'abc'])(
  'refuses the odometer text %p',
  (text) => {
    expect(odometerSchema.safeParse(text).success).toBe(false);
  },
);
