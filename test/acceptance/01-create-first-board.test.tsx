import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/render-app';

test('a board created on a fresh install is listed with 0 points', async () => {
  await renderApp();

  await pressControl('Create your first board');
  await fillField('Name', 'Rev A');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Rev A, 0 points/ })).toBeOnTheScreen();
});
