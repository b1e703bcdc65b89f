import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ToleranceGauge } from '../../components/readings/ToleranceGauge';
import { Text } from '../../components/Text';
import { appendUnit, formatDecimal } from '../../domain/decimal-format';
import { evaluateReading, getBounds } from '../../domain/limits';
import type { Limits } from '../../domain/types';
import { createThemedStyles } from '../../theme/use-theme';
import { useCommandContext } from '../shell/app-context';
import { parseValidLimits } from './limits-form';
import type { LimitsFormValues } from './limits-form';

const OVER_RANGE = { value: null, overRange: true, skipped: false };

/** States what passes under the limits in the enclosing form, as they are typed. */
export function LimitsSummary({ initial }: { initial: Limits }): ReactElement {
  const styles = useStyles();
  const { decimalSeparator } = useCommandContext().services;
  const { control } = useFormContext<LimitsFormValues>();
  const values = useWatch({ control, compute: (formValues: LimitsFormValues) => formValues });
  const limits = parseValidLimits(values, initial, decimalSeparator);
  return (
    <View accessible style={styles.summary}>
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {limits ? <PassingRange limits={limits} /> : 'Enter the limits to see what passes.'}
      </Text>
      {limits && limits.tolType !== 'none' && (
        <View style={styles.gauge}>
          <ToleranceGauge limits={limits} />
        </View>
      )}
    </View>
  );
}

function PassingRange({ limits }: { limits: Limits }): ReactElement {
  const { min, max } = getBounds(limits);
  const limit = max ?? min;
  if (limit === null) return <>The reading is recorded, with no pass or fail.</>;
  const quantity = <Quantity text={appendUnit(formatDecimal(limit), limits.unit)} />;
  if (min && max) {
    return (
      <>
        Passes from <Quantity text={formatDecimal(min)} /> to {quantity}
      </>
    );
  }
  const passesOverRange = evaluateReading(limits, OVER_RANGE) === 'pass';
  return (
    <>
      Passes at {quantity} or {max ? 'less' : 'more'}
      {passesOverRange && ', and at OL'}
    </>
  );
}

function Quantity({ text }: { text: string }): ReactElement {
  return (
    <Text variant="signal" font="monoSemiBold">
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
  gauge: { width: '28%' },
}));
