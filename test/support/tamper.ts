import type { TestDevice } from './test-device';

/** Changes the session's first stored reading with SQL, on a second connection. */
export async function tamperWithReadings(device: TestDevice, sessionId: string) {
  await device.executeSql(
    `UPDATE "readingSets-0" SET data = json_set(data, '$.readings[0].value', 3.21) WHERE id = ?`,
    [sessionId],
  );
}
