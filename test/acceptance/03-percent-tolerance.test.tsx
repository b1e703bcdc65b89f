import { screen } from '@testing-library/react-native';
import { buildPoint, buildSession } from '../support/builders';
import { openCapture, pressKeys } from '../support/capture';
import { TABLET } from '../support/render-app';

function openPercentPoint() {
  const point = buildPoint({ nominal: 3.3, unit: 'V', tolType: 'pct', tolValue: 5 });
  return openCapture(buildSession([point]), {}, TABLET);
}

test('3.44 passes 3.3 V ± 5 %', async () => {
  await openPercentPoint();

  await pressKeys('3.44');

  expect(screen.getByRole('button', { name: /^TP1, .*3\.44 volts, pass/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Board map, top side, 1 point.')).toBeOnTheScreen();
});

test('3.47 fails 3.3 V ± 5 %, in the row and on the map', async () => {
  await openPercentPoint();

  await pressKeys('3.47');

  expect(screen.getByRole('button', { name: /^TP1, .*3\.47 volts, fail/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Board map.* Failed: TP1\.$/)).toBeOnTheScreen();
});
