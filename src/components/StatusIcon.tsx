import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { StatusMark } from '../domain/status-labels';
import type { Colors } from '../theme/colors';
import { useColors } from '../theme/use-theme';

interface StatusIconProps {
  status: StatusMark;
  size?: number;
}

const CROSS_PATH = 'M6 6l6 6M12 6l-6 6';

/** Each status has its own shape, so that colour is never the only cue. */
const SHAPES: Record<StatusMark, (colors: Colors) => ReactElement> = {
  pass: (colors) => (
    <>
      <Circle cx={9} cy={9} r={9} fill={colors.passContainer} />
      <Path d="M5.2 9.3l2.6 2.6 5-5.4" stroke={colors.pass} />
    </>
  ),
  fail: (colors) => (
    <>
      <Rect width={17} height={17} rx={4} transform="translate(0.5 0.5)" fill={colors.fail} />
      <Path d={CROSS_PATH} stroke={colors.surface} />
    </>
  ),
  noFailures: (colors) => (
    <>
      <Rect
        width={17}
        height={17}
        rx={4}
        transform="translate(0.5 0.5)"
        fill={colors.surfaceVariant}
      />
      <Path d={CROSS_PATH} stroke={colors.textTertiary} />
    </>
  ),
  missing: (colors) => (
    <Circle cx={9} cy={9} r={7.5} stroke={colors.textTertiary} strokeWidth={1.5} />
  ),
  skipped: (colors) => (
    <>
      <Circle cx={9} cy={9} r={7.5} stroke={colors.textTertiary} strokeWidth={1.5} />
      <Path d="M5.5 9h7" stroke={colors.textTertiary} strokeWidth={1.5} />
    </>
  ),
  recorded: (colors) => <Circle cx={9} cy={9} r={6} fill={colors.textTertiary} />,
};

export const StatusIcon = memo(function StatusIcon({
  status,
  size = 18,
}: StatusIconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 18 18"
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {SHAPES[status](colors)}
      </Svg>
    </View>
  );
});
