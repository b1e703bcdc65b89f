import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { PointDefinition } from '../../domain/point-definition';
import { useCommandContext } from '../shell/app-context';
import { BLANK_LIMITS, parseValidLimits } from './limits-form';
import type { PointFormValues } from './point-form';
import { PointCells } from './PointCells';
import { useRowStyles } from './row-metrics';
import type { RowMetrics } from './row-metrics';

interface UnsavedPointRowProps {
  control: Control<PointFormValues, unknown, PointDefinition>;
  metrics: RowMetrics;
}

/** The unsaved new point, at the end of the list. Only this row renders while the user types. */
export function UnsavedPointRow({ control, metrics }: UnsavedPointRowProps): ReactElement {
  const styles = useRowStyles();
  const { decimalSeparator } = useCommandContext().services;
  const values = useWatch({ control, compute: (formValues: PointFormValues) => formValues });
  const limits = parseValidLimits(values, BLANK_LIMITS, decimalSeparator);
  return (
    <View aria-hidden style={[styles.row, styles.tinted, { height: metrics.height }]}>
      <View style={styles.marker} />
      <View style={styles.content}>
        <View style={styles.leading}>
          <Text variant="caption" font="semiBold" color="accent" maxFontSizeMultiplier={1.3}>
            New
          </Text>
        </View>
        <PointCells point={values} limits={limits} layout={metrics.layout} />
        <View style={styles.trailing} />
      </View>
    </View>
  );
}
