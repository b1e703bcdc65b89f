import { screen } from '@testing-library/react-native';
import { readDocuments } from '../../src/storage/documents';
import { buildBoard } from '../support/builders';
import { pressControl, renderApp } from '../support/render-app';

test('a free user with one board gets the Pro screen, and no second board', async () => {
  const { database } = await renderApp({ boards: [buildBoard()] });

  await pressControl('New board');

  expect(await screen.findByRole('heading', { name: 'Room for every board' })).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Subscribe for $29.99 a year' });
  await pressControl('Close');
  await screen.findByRole('button', { name: /^Sensor Hub/ });
  expect(await readDocuments(database, 'boards')).toHaveLength(1);
});
