import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/use-layout';

const MIN_REGULAR_HEIGHT = 700;

export interface CaptureLayout {
  /** The list is beside the input and the keypad, not above them. */
  hasTwoPanes: boolean;
  hasMap: boolean;
  /** Uses the tablet's wide rows and larger input. */
  isWide: boolean;
  /** The window is so low that the list needs every spare point. */
  isDense: boolean;
}

export function useCaptureLayout(): CaptureLayout {
  const { size, isLow } = useLayout();
  const { height } = useWindowDimensions();
  const isWide = size !== 'compact' && !isLow;
  return {
    hasTwoPanes: size === 'expanded' || isLow,
    hasMap: isWide && (size === 'expanded' || height >= MIN_REGULAR_HEIGHT),
    isWide,
    isDense: height < MIN_REGULAR_HEIGHT,
  };
}
