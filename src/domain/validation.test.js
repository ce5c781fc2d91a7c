import { buildOptionalSchema, moneySchema, odometerSchema } from './validation';

test.each(['412380', '412,380', '412 380', ' 412380 '])('reads the odometer text %p', (text) => {
  expect(odometerSchema.parse(text)).toBe(412_380);
});

test.each(['', '412380.5', '4123,8', '-5', '99999999', 'abc'])(
  'refuses the odometer text %p',
  (text) => {
    expect(odometerSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['1240.5', '$1,240.50', '1240,50'])('reads the money text %p', (text) => {
  expect(moneySchema.parse(text)).toBe('1240.50');
});

test.each(['', '12.345', '-5', '1e3', '99999999'])('refuses the money text %p', (text) => {
  expect(moneySchema.safeParse(text).success).toBe(false);
});

test('reads a blank optional field as null', () => {
  expect(buildOptionalSchema(moneySchema).parse('  ')).toBeNull();
});
