import { findCoordinatesError, parseCoordinates, toCoordinatesText } from './coordinates';

test.each([
  '-33.8688, 151.2093',
  ' (-33.8688,151.2093) ',
  '−33.8688 151.2093',
  '33.86880° S, 151.20930° E',
  `33°52'07.7"S 151°12'33.5"E`,
  '33°52′07.7″S, 151°12′33.5″E',
  'https://www.google.com/maps/@-33.8688,151.2093,17z',
  'https://www.google.com/maps/place/Dock/@-33.9,151.1,17z/data=!3d-33.8688!4d151.2093',
  'https://maps.apple.com/?q=Dock&ll=-33.8688%2C151.2093',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-33.8688, 3),
    lng: expect.closeTo(151.2093, 3),
  });
});

test.each([
  ['151.2093, -33.8688', /swapped/],
  ['33.8688, 151.2093', /minus sign/],
  ['-36.8485, 174.7633', /not in Australia/],
  ['0.0, 0.0', /not in Australia/],
  ['https://maps.app.goo.gl/abc123', /no coordinates/],
  ['14 Finlay Rd', /Paste latitude and longitude/],
])('refuses %s with its cause', (text, expectedMessage) => {
  expect(findCoordinatesError(text)).toMatch(expectedMessage);
});

test('reads back a stored position with whole degrees', () => {
  const position = { lat: -34, lng: 150.123456 };

  expect(parseCoordinates(toCoordinatesText(position))).toEqual(position);
});
