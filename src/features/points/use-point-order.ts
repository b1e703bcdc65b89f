import { useState } from 'react';
import { reorderPoint } from '../../commands/points';
import { reorderPoints } from '../../domain/point-order';
import type { TestPoint } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import { useAction } from '../shell/use-action';
import { useStableCallback } from './use-stable-callback';

interface PointOrder {
  orderedPoints: TestPoint[];
  /** Its identity is constant. */
  moveToIndex: (pointId: string, toIndex: number) => void;
}

/** Shows a new order before its commit, so that a dropped row does not jump back. */
export function usePointOrder(storedPoints: TestPoint[]): PointOrder {
  const context = useCommandContext();
  const { runAction } = useAction();
  const [pending, setPending] = useState<{ basePoints: TestPoint[]; points: TestPoint[] }>();
  const orderedPoints = pending?.basePoints === storedPoints ? pending.points : storedPoints;

  const moveToIndex = useStableCallback((pointId: string, toIndex: number) => {
    runAction('The new order wasn’t saved', async () => {
      const points = reorderPoints(orderedPoints, pointId, toIndex);
      setPending({ basePoints: storedPoints, points });
      try {
        await reorderPoint(context, pointId, toIndex);
      } catch (error) {
        setPending(undefined);
        throw error;
      }
    });
  });
  return { orderedPoints, moveToIndex };
}
