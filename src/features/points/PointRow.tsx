import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';
import { Icon } from '../../components/Icon';
import { CrosshairIcon, LockIcon, SquareCheckIcon, SquareIcon } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { formatPointName } from '../../domain/measured-points';
import { formatLimits } from '../../domain/reading-format';
import type { TestPoint } from '../../domain/types';
import { DragHandle } from './DragHandle';
import { PointCells } from './PointCells';
import { useRowStyles } from './row-metrics';
import type { RowMetrics } from './row-metrics';

interface PointRowProps {
  point: TestPoint;
  index: number;
  metrics: RowMetrics;
  isLocked: boolean;
  isHighlighted: boolean;
  /** Defined only during multi-select. */
  isChecked?: boolean;
  onPress: (pointId: string) => void;
  /** Without it the row cannot be reordered. */
  onMoveToIndex?: (pointId: string, toIndex: number) => void;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export const PointRow = memo(function PointRow({
  point,
  index,
  metrics,
  isLocked,
  isHighlighted,
  isChecked,
  onPress,
  onMoveToIndex,
}: PointRowProps): ReactElement {
  const styles = useRowStyles();
  const isSelecting = isChecked !== undefined;

  function moveRow({ nativeEvent }: AccessibilityActionEvent): void {
    onMoveToIndex?.(point.id, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1));
  }

  return (
    <View
      style={[
        styles.row,
        { height: metrics.height },
        (isChecked ?? isHighlighted) && styles.tinted,
      ]}
    >
      {isHighlighted && !isSelecting && <View style={styles.marker} />}
      {onMoveToIndex && <DragHandle />}
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        label={describeRow(point, isLocked)}
        aria-checked={isChecked}
        aria-selected={isSelecting ? undefined : isHighlighted}
        accessibilityActions={onMoveToIndex && MOVE_ACTIONS}
        onAccessibilityAction={moveRow}
        onPress={() => {
          onPress(point.id);
        }}
        style={styles.content}
      >
        {!onMoveToIndex && (
          <View style={styles.leading}>
            {isSelecting && (
              <Icon
                icon={isChecked ? SquareCheckIcon : SquareIcon}
                color={isChecked ? 'accent' : 'border'}
                size={20}
              />
            )}
          </View>
        )}
        <PointCells point={point} limits={point} layout={metrics.layout} />
        <View style={styles.trailing}>
          {isLocked && <Icon icon={LockIcon} color="textTertiary" size={16} />}
          {!isLocked && point.x === null && <Icon icon={CrosshairIcon} color="accent" size={16} />}
        </View>
      </Touchable>
    </View>
  );
});

function describeRow(point: TestPoint, isLocked: boolean): string {
  const phrases = [
    formatPointName(point),
    formatLimits(point),
    `${point.side} side`,
    point.x === null && 'not placed',
    isLocked && 'locked',
    point.archived && 'archived',
  ];
  return phrases.filter(Boolean).join(', ');
}
