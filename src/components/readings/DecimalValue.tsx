import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { FontName } from '../../theme/typography';
import { useLayout } from '../../theme/use-layout';
import { Text } from '../Text';

interface DecimalValueProps {
  text: string;
  color?: ColorName;
  /** Must be monospaced. */
  font?: FontName;
}

/** Characters before the decimal point, sign included. A longer integer part moves the point. */
const INTEGER_COLUMN_COUNT = 3;
const MAX_ALIGNED_LENGTH = 9;
const NO_BREAK_SPACE = '\u00A0';

/** Values in one left-aligned column line up on the decimal point. They wrap and never truncate. */
export function DecimalValue({ text, color, font }: DecimalValueProps): ReactElement {
  const integerLength = text.includes('.') ? text.indexOf('.') : text.length;
  // The padding is dropped where it could push the last digits onto a second line.
  const isAligned = !useLayout().hasLargeText && text.length <= MAX_ALIGNED_LENGTH;
  const columnCount = isAligned ? INTEGER_COLUMN_COUNT : 0;
  const padding = NO_BREAK_SPACE.repeat(Math.max(0, columnCount - integerLength));
  return (
    <Text variant="value" color={color} font={font} style={styles.value}>
      {padding + text}
    </Text>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, minWidth: 0 } });
