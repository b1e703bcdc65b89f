import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CircleAlertIcon, InfoIcon } from '../../components/icons';
import { BaselineMark } from '../../components/readings/BaselineMark';
import { comparePoint } from '../../domain/comparison';
import { formatAbsoluteChange } from '../../domain/difference-format';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatLimits, formatValueWithUnit } from '../../domain/reading-format';
import { describeUnavailableBaseline } from '../shell/session-messages';
import type { Notice } from './capture-state';
import { PanelText } from './PanelText';
import { canUndo, hasReportableError } from './point-edit';
import type { PointEdit } from './point-edit';
import type { CaptureData } from './use-capture-data';
import { useCaptureLayout } from './use-capture-layout';

interface ReadingFootnoteProps {
  edit: PointEdit;
  notice: Notice | null;
  data: CaptureData;
}

/** The line under the value: a message if there is one, or else the baseline and the limits. */
export function ReadingFootnote({ edit, notice, data }: ReadingFootnoteProps): ReactElement {
  const { isWide } = useCaptureLayout();
  const message = notice ?? findMessage(edit, data);
  if (message) {
    const isError = message.tone === 'error';
    const color = isError ? 'fail' : 'textTertiary';
    return (
      <View accessible role={isError ? 'alert' : undefined} aria-live="polite" style={styles.line}>
        <Icon icon={isError ? CircleAlertIcon : InfoIcon} color={color} size={16} />
        <PanelText color={color} numberOfLines={3} style={styles.message}>
          {message.text}
        </PanelText>
      </View>
    );
  }
  const { point } = edit.measured;
  const baseline = data.comparedById.get(point.id)?.baseline;
  const hasBaselineValue = baseline && formatValueWithUnit(baseline) !== '';
  return (
    <View style={[styles.line, styles.facts]}>
      {hasBaselineValue && <BaselineFacts edit={edit} baseline={baseline} />}
      {(!hasBaselineValue || (isWide && !canUndo(edit))) && (
        <Fact label="Expected" value={formatLimits(point)} />
      )}
    </View>
  );
}

function findMessage(edit: PointEdit, { baseline }: CaptureData): Notice | null {
  if (edit.error !== null && hasReportableError(edit)) return { tone: 'error', text: edit.error };
  if (baseline.kind === 'available' || baseline.kind === 'none') return null;
  return { tone: 'info', text: describeUnavailableBaseline(baseline) };
}

interface BaselineFactsProps {
  edit: PointEdit;
  baseline: MeasuredPoint;
}

function BaselineFacts({ edit, baseline }: BaselineFactsProps): ReactElement {
  const { isWide } = useCaptureLayout();
  const compared = comparePoint(edit.measured, baseline);
  const { difference, isSignalChanged } = compared;
  const signalSuffix = isSignalChanged ? ` (was ${baseline.point.signalName || 'unnamed'})` : '';
  const value = formatValueWithUnit(baseline) + signalSuffix;
  return (
    <View style={styles.baseline}>
      <BaselineMark style={styles.mark} />
      <Fact label="Baseline" isLabelHidden={!isWide && difference !== null} value={value} />
      {difference && edit.error === null && (
        <Fact label="Change" value={formatAbsoluteChange(compared)} />
      )}
    </View>
  );
}

interface FactProps {
  label: string;
  value: string;
  isLabelHidden?: boolean;
}

function Fact({ label, value, isLabelHidden = false }: FactProps): ReactElement {
  return (
    <PanelText aria-label={`${label} ${value}`} numberOfLines={2} style={styles.fact}>
      {!isLabelHidden && `${label} `}
      <PanelText variant="signalSmall" color="textSecondary">
        {value}
      </PanelText>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
  facts: { justifyContent: 'space-between' },
  baseline: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  mark: { marginLeft: 2, marginRight: -2 },
  fact: { flexShrink: 1, minWidth: 0 },
});
