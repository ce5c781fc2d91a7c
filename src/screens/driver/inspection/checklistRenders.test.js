import { screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildKnownDefect,
  buildVehicleSummary,
} from '../../../../dev/testing/builders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { choose, renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { Text } from '../../../components/ui/Text';
import { Combination } from '../../../components/vehicle/Combination';

// All of the app's text goes through Text, so its calls show what re-rendered, on every screen.
jest.mock('../../../components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../components/ui/Text').Text),
}));
jest.mock('../../../components/vehicle/Combination', () => ({
  Combination: jest.fn(jest.requireActual('../../../components/vehicle/Combination').Combination),
}));

const ITEM_COUNT = 12;

async function startWalkAround() {
  const vehicle = buildVehicleSummary();
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({
    code: `item_${index + 1}`,
    label: `Item ${index + 1}`,
    guidance: `Guidance ${index + 1}`,
    commonFaults: [],
  }));
  const repair = buildKnownDefect({
    vehicle,
    status: 'repaired',
    repairedAt: '2027-02-27T09:00:00Z',
  });
  await renderDriverApp({
    vehicle,
    checklists: [buildChecklist({ items })],
    defects: [repair, buildKnownDefect({ vehicle, itemCode: 'item_9', itemLabel: 'Item 9' })],
  });
  await press('Start pre-trip');
  await fill('Odometer', '99050');
  await press('Start walk-around');
  await choose('Lights repair', 'Fixed');
  await screen.findByText(/1 of 13 checked/);
  Text.mockClear();
  Combination.mockClear();
}

test('a tap re-renders only its own row and the progress', async () => {
  await startWalkAround();

  await choose('Item 1', 'Pass');

  await screen.findByText(/2 of 13 checked/);
  const renderedTexts = new Set(Text.mock.calls.map(([{ children }]) => children));
  const rowTexts = ['Item 1', 'Guidance 1', 'Pass', 'Defect', 'N/A'];
  const progressTexts = ['Pre-trip', 'XB18RD · 2 of 13 checked', 'Draft saved', '11 items to go'];
  expect(renderedTexts).toEqual(new Set([...rowTexts, ...progressTexts]));
});

test('a tap does not redraw the vehicle', async () => {
  await startWalkAround();

  await choose('Item 1', 'Pass');

  await screen.findByText(/2 of 13 checked/);
  expect(Combination).not.toHaveBeenCalled();
});
