import { compareSessions } from '../domain/comparison';
import type { ComparedPoint, Comparison } from '../domain/comparison';
import { listMeasuredPoints } from '../domain/measured-points';
import type { MeasuredPoint } from '../domain/measured-points';
import { readBaseline } from './baseline';
import type { Baseline } from './baseline';
import type { Database } from './database';
import { countProtectingReferences } from './references';
import { readSessionContent } from './session-content';
import type { CheckedSession } from './session-content';

export interface SessionView {
  content: CheckedSession;
  measuredPoints: MeasuredPoint[];
  baseline: Baseline;
  /** Null without an available baseline. */
  comparison: Comparison | null;
  /** The points of `comparison`, by the id of the current point. */
  comparedById: ReadonlyMap<string, ComparedPoint>;
}

export interface SessionDetailData {
  view: SessionView;
  referenceCount: number;
}

export async function readSessionView(
  database: Database,
  sessionId: string,
): Promise<SessionView | null> {
  const content = await readSessionContent(database, sessionId);
  if (!content) return null;
  const baseline = await readBaseline(database, content.session);
  const comparison =
    baseline.kind === 'available' ? compareSessions(content, baseline.content) : null;
  return {
    content,
    measuredPoints: listMeasuredPoints(content),
    baseline,
    comparison,
    comparedById: new Map(
      comparison?.points.map((compared) => [compared.current.point.id, compared]),
    ),
  };
}

export async function readSessionDetail(
  database: Database,
  sessionId: string,
): Promise<SessionDetailData | null> {
  const view = await readSessionView(database, sessionId);
  if (!view) return null;
  return { view, referenceCount: await countProtectingReferences(database, view.content.session) };
}
