import { screen, waitFor } from '@testing-library/react-native';
import { buildBoard, buildPoints } from '../support/builders';
import { pressKeys } from '../support/capture';
import { pressControl, startApp } from '../support/render-app';
import { openSeededDevice } from '../support/seed';

test('capture, adoption and export work without the store or a network', async () => {
  const { device } = await openSeededDevice({ boards: [buildBoard()], points: buildPoints(1) });
  device.purchaseStore.isReachable = false;
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await startApp(device);

  await pressControl(/^Sensor Hub,/);
  await pressControl('Start session');
  await screen.findByLabelText(/^Reading for/);
  await pressKeys('3.30');
  await pressControl('Complete');
  await pressControl('Adopt as baseline');
  await pressControl('Adopt and seal');
  await screen.findByText('Verified just now');
  await pressControl('Export');
  await pressControl(/^JSON/);

  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
  expect(JSON.parse(String(device.files.sharedFiles[0]?.bytes))).toMatchObject({
    state: 'adopted',
    checksum: expect.stringMatching(/^[\da-f]{64}$/),
    record: { readings: [{ enteredText: '3.30', result: 'pass' }] },
  });
});
