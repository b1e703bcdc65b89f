import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import type { MapDot } from '../../components/board-map/map-dots';
import { Columns3Icon, MapIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { formatOutline } from '../../domain/board-format';
import type { StatusMark } from '../../domain/status-labels';
import { formatCount } from '../../domain/text';
import type { Board } from '../../domain/types';
import { ChoiceField } from './ChoiceField';
import type { ImportState } from './use-import-state';

interface PreviewSummaryProps {
  board: Board;
  importState: ImportState;
  dots: MapDot[];
  onOpenStep: (step: 'columns' | 'map') => void;
}

const THUMBNAIL_HEIGHT = 92;
const MAX_THUMBNAIL_WIDTH = 152;
const EXISTING_SEGMENTS = [
  { value: 'skip', label: 'Skip' },
  { value: 'update', label: 'Update' },
] as const;

export function PreviewSummary(props: PreviewSummaryProps): ReactElement {
  const { board, importState, dots, onOpenStep } = props;
  const { options, outline, request, writtenRows } = importState;
  const selectedRows = [...importState.selectedRows];
  const existingCount = selectedRows.filter(({ action }) => action !== 'add').length;
  const leftOutCount =
    importState.refusedRows.length +
    selectedRows.filter(({ action }) => action === 'conflict').length;
  const bottomCount = writtenRows.filter(({ definition }) => definition.side === 'bottom').length;
  const topCount = writtenRows.length - bottomCount;
  const unplacedCount = writtenRows.filter(({ definition }) => definition.x === null).length;
  const hasPositions = options.columns.x !== undefined;
  const isNewOutline = formatOutline(outline) !== formatOutline(board);
  return (
    <View style={styles.summary}>
      <View>
        <ListRow
          variant="link"
          icon={Columns3Icon}
          label="Columns"
          detail={`${Object.keys(options.columns).length} matched`}
          onPress={() => {
            onOpenStep('columns');
          }}
        />
        {hasPositions && (
          <ListRow
            variant="link"
            icon={MapIcon}
            label="Map"
            detail={`${isNewOutline ? 'New outline ' : ''}${formatOutline(outline)}`}
            onPress={() => {
              onOpenStep('map');
            }}
          />
        )}
      </View>
      <View style={styles.overview}>
        {hasPositions && (
          <BoardThumbnail
            outline={outline}
            dots={dots}
            side={bottomCount > topCount ? 'bottom' : 'top'}
            width={Math.min(
              MAX_THUMBNAIL_WIDTH,
              (THUMBNAIL_HEIGHT * outline.outlineWidth) / outline.outlineHeight,
            )}
            height={THUMBNAIL_HEIGHT}
          />
        )}
        <View style={styles.counts}>
          <CountLine
            mark={writtenRows.length > 0 ? 'pass' : 'missing'}
            count={writtenRows.length}
            label="ready to import"
          />
          {leftOutCount > 0 && (
            <CountLine mark="fail" count={leftOutCount} label="will be left out" />
          )}
          {hasPositions && unplacedCount > 0 && (
            <CountLine mark="missing" count={unplacedCount} label="not on the map" />
          )}
          <Text variant="detail" color="textTertiary">
            {topCount} top, {bottomCount} bottom
            {hasPositions && ` · ${options.lengthUnit ?? 'mm\u00A0assumed'}`}
            {request.flipsBottomX && bottomCount > 0 && ' · bottom X flipped'}
          </Text>
        </View>
      </View>
      {existingCount > 0 && (
        <ChoiceField
          label={`${formatCount(existingCount, 'designator')} already on the board`}
          hint="An update keeps whatever the file doesn’t have, such as limits."
          segments={EXISTING_SEGMENTS}
          value={request.existingPoints}
          onChange={(existingPoints) => {
            importState.setChoices({ existingPoints });
          }}
        />
      )}
    </View>
  );
}

interface CountLineProps {
  mark: StatusMark;
  count: number;
  label: string;
}

function CountLine({ mark, count, label }: CountLineProps): ReactElement {
  return (
    <View accessible style={styles.countLine}>
      <StatusIcon status={mark} size={16} />
      <Text variant="detail" style={styles.countText}>
        <Text variant="signal" font="monoSemiBold">
          {count}
        </Text>{' '}
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
  overview: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  counts: { flex: 1, gap: 6 },
  countLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  countText: { flexShrink: 1 },
});
