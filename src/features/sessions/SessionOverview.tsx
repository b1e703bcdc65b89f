import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CountTiles } from '../../components/CountTiles';
import { ShieldCheckIcon } from '../../components/icons';
import { PropertyRow } from '../../components/PropertyRow';
import { Text } from '../../components/Text';
import { isSealed } from '../../domain/checksum';
import { formatDateTime } from '../../domain/date-format';
import { countResults } from '../../domain/measured-points';
import { isAwaitingAdoption } from '../../domain/session-states';
import { getCountMark, listShownResults, STATUS_LABELS } from '../../domain/status-labels';
import type { SessionView } from '../../storage/session-view';
import { useCommandContext } from '../shell/app-context';
import { ChecksumPanel } from './ChecksumPanel';
import { BaselineTag, StateTag } from './SessionTags';
import { useSessionActions } from './use-session-actions';

interface SessionOverviewProps {
  view: SessionView;
  /** Shown directly under the counts. */
  failures?: ReactNode;
}

export function SessionOverview({ view, failures }: SessionOverviewProps): ReactElement {
  const { session, integrity } = view.content;
  const { services } = useCommandContext();
  const { confirmAdoption } = useSessionActions();
  const [wasSealedOnOpen] = useState(isSealed(session));
  const counts = countResults(view.measuredPoints);
  const { name, revisionLabel } = session.boardSnapshot;
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {session.title}
        </Text>
        <View style={styles.tags}>
          <StateTag session={session} />
          {session.isBaseline && <BaselineTag />}
          <Text variant="detail" color="textTertiary" style={styles.boardName}>
            {[name, revisionLabel].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View>
        <CountTiles
          tiles={listShownResults(counts).map((result) => ({
            label: STATUS_LABELS[result],
            count: counts[result],
            mark: getCountMark(result, counts),
            color: result === 'fail' ? 'fail' : 'text',
          }))}
        />
        {failures}
      </View>
      {isAwaitingAdoption(session) && integrity === 'unsealed' && (
        <Button
          label="Adopt as baseline"
          icon={ShieldCheckIcon}
          onPress={() => {
            confirmAdoption(session, counts);
          }}
        />
      )}
      {isSealed(session) && (
        <ChecksumPanel
          checksum={session.checksum ?? ''}
          adoptedAt={session.adoptedAt}
          isVerified={integrity === 'verified'}
          isNewlySealed={!wasSealedOnOpen}
          onCopy={services.copyText}
        />
      )}
      <View>
        {session.serialNumber !== '' && (
          <PropertyRow label="Serial number" value={session.serialNumber} font="monoMedium" />
        )}
        {session.operator !== '' && <PropertyRow label="Operator" value={session.operator} />}
        {session.instrument !== '' && <PropertyRow label="Instrument" value={session.instrument} />}
        <PropertyRow label="Started" value={formatDateTime(session.startedAt)} />
        {session.notes !== '' && (
          <View style={styles.notes}>
            <Text variant="detail" color="textTertiary">
              Notes
            </Text>
            <Text variant="detail" selectable>
              {session.notes}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  boardName: { flexShrink: 1 },
  notes: { gap: 2, paddingTop: 5 },
});
