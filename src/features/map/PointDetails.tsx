import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PencilIcon } from '../../components/icons';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ComparedPoint } from '../../domain/comparison';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { STATUS_LABELS } from '../../domain/status-labels';
import { acceptsReadings } from '../../storage/session-content';
import type { SessionView } from '../../storage/session-view';
import { MIN_TARGET_SIZE, useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { useAppNavigation } from '../shell/routes';
import type { Query } from '../shell/use-query';
import { HistorySection } from './HistorySection';
import type { BoardHistory } from './point-history';
import { PointFacts, listFurtherFacts, listMainFacts } from './PointFacts';
import { PointHeader } from './PointHeader';
import { PointReading } from './PointReading';

export interface PointDetailsProps {
  view: SessionView;
  measured: MeasuredPoint;
  /** Absent without a usable baseline. */
  compared: ComparedPoint | undefined;
  history: Query<BoardHistory>;
  /** Beside the map, where there is room for one fact per line. */
  isDocked: boolean;
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

export function PointDetails(props: PointDetailsProps): ReactElement {
  const { view, measured, compared, history, isDocked, onSelect } = props;
  const { point, reading } = measured;
  const { session } = view.content;
  const styles = useStyles();
  const isCompact = useLayout().size === 'compact';
  const navigation = useAppNavigation();
  const mainFacts = listMainFacts(measured, compared);
  const furtherFacts = listFurtherFacts(measured, compared);
  const sectionStyle = [styles.section, isDocked && styles.dockedSection];
  const paragraphs = [
    { title: 'Note', text: reading?.note ?? '' },
    { title: 'How to measure', text: point.instruction },
  ].filter(({ text }) => text !== '');
  return (
    <View style={isDocked ? styles.dockedContent : styles.content}>
      <View style={styles.summary}>
        <PointHeader
          measuredPoints={view.measuredPoints}
          measured={measured}
          onSelect={onSelect}
          onClose={props.onClose}
        />
        <CoincidentPoints view={view} measured={measured} onSelect={onSelect} />
        <PointReading measured={measured} baselineValue={compared?.baselineValue ?? null} />
        {acceptsReadings(view.content) && (
          <Button
            variant="secondary"
            icon={PencilIcon}
            label={measured.result === 'missing' ? 'Measure this point' : 'Measure again'}
            onPress={() => {
              navigation.popTo('Capture', { sessionId: session.id, pointId: point.id });
            }}
            style={styles.measureButton}
          />
        )}
      </View>
      <View style={sectionStyle}>
        {isDocked ? (
          <PointFacts facts={[...mainFacts, ...furtherFacts]} layout="rows" />
        ) : (
          <PointFacts facts={mainFacts} layout="columns" />
        )}
      </View>
      <View style={sectionStyle}>
        <HistorySection
          view={view}
          point={point}
          query={history}
          chartHeight={isCompact ? 104 : 160}
        />
      </View>
      {paragraphs.map(({ title, text }) => (
        <View key={title} style={sectionStyle}>
          <Text role="heading" variant="label" color="textTertiary">
            {title}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {!isDocked && furtherFacts.length > 0 && (
        <View style={sectionStyle}>
          <PointFacts facts={furtherFacts} layout="rows" />
        </View>
      )}
    </View>
  );
}

/** Switches between the checks that share one pad, and so one dot. */
function CoincidentPoints({
  view,
  measured,
  onSelect,
}: Pick<PointDetailsProps, 'view' | 'measured' | 'onSelect'>): ReactElement | null {
  const styles = useStyles();
  const { x, y, side } = measured.point;
  const coincident = view.measuredPoints.filter(
    ({ point }) => point.x === x && point.y === y && point.side === side,
  );
  if (x === null || coincident.length < 2) return null;
  return (
    <View role="tablist" aria-label="Points at this position" style={styles.tabs}>
      {coincident.map((other) => (
        <Touchable
          key={other.point.id}
          role="tab"
          label={`${other.point.refDes}, ${STATUS_LABELS[getStatus(other)]}`}
          aria-selected={other === measured}
          onPress={() => {
            onSelect(other.point.id);
          }}
          style={[styles.tab, other === measured && styles.selectedTab]}
        >
          <StatusIcon status={getStatus(other)} size={16} />
          <Text variant="signal" font="monoSemiBold">
            {other.point.refDes}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: 16, paddingBottom: 8 },
  dockedContent: { paddingHorizontal: 24, paddingVertical: 8 },
  summary: { paddingBottom: 12 },
  measureButton: { marginTop: 12 },
  section: { gap: 6, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  dockedSection: { paddingVertical: 14 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 4 },
  tab: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
