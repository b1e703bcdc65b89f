import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { pressControl, renderApp } from '../../support/render-app';

test.each([
  ['the version', version],
  ['the disclaimer', /does not control instruments/],
  ['the privacy statement', /no account, no sign-in and no server/],
])('About shows %s', async (_, text) => {
  await renderApp();
  await pressControl('About');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  [false, 'Pro, Free plan'],
  [true, 'Pro, Active'],
])('with isPro %s, the Pro row reads "%s"', async (isPro, name) => {
  await renderApp({ isPro });
  await pressControl('About');
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('pressing a library shows its licence text', async () => {
  await renderApp();
  await pressControl('About');
  await pressControl('Open-source licences');
  await pressControl('AndroidX, Apache-2.0');
  expect(await screen.findByText(/^TERMS AND CONDITIONS FOR USE/)).toBeOnTheScreen();
});
