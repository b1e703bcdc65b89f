import { computeChecksum, isSealed } from '../../src/domain/checksum';
import { buildPoints, buildSealedSession, buildSession } from '../support/builders';
import { readFixtureSeed } from '../support/seed';
import { createSha256 } from '../support/test-device';

const sealedVectors = (['valid-sample', 'valid-edge-cases'] as const)
  .flatMap((name) => readFixtureSeed(name).sessions)
  .filter(({ session }) => isSealed(session));

test.each(sealedVectors)('reproduces the independent checksum of "$session.title"', (content) => {
  expect(computeChecksum(content, createSha256)).toBe(content.session.checksum);
});

test('does not depend on the order of points or readings', () => {
  const { session, readings } = buildSealedSession(buildPoints(3), ['3.3', '3.2', '3.1']);
  const reversed = {
    session: { ...session, pointSnapshot: [...session.pointSnapshot].reverse() },
    readings: [...readings].reverse(),
  };
  expect(computeChecksum(reversed, createSha256)).toBe(session.checksum);
});

test.each([
  { checksum: 'a'.repeat(64) },
  { adoptedAt: '2027-01-06T10:00:00.000Z' },
  { state: 'adopted' },
  { state: 'archived', prevState: 'adopted' },
] as const)('treats a session with only %j as sealed', (marker) => {
  expect(isSealed(buildSession([], [], marker).session)).toBe(true);
});
