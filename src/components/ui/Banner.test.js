import { renderComponent } from '../../../dev/testing/renderComponent';
import { Banner } from '.';

test.each([
  ['danger', 1],
  ['warning', 1],
  ['primary', 0],
])('a %s banner makes %i announcements', async (tone, expectedCount) => {
  const { device } = await renderComponent(<Banner tone={tone} message="Not saved" />);

  expect(device.screenReader.announce).toHaveBeenCalledTimes(expectedCount);
});
