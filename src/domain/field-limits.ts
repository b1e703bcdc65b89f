export const MAX_ACTIVE_POINT_COUNT = 500;
export const MAX_PERCENT_TOLERANCE = 1000;
export const MIN_OUTLINE_MM = 1;
export const MAX_OUTLINE_MM = 2000;
/** Decimals stored of a point's `x` and `y`. */
export const POSITION_DIGIT_COUNT = 5;

/** UTF-16 code units after NFC normalization. */
export const MAX_LENGTHS = {
  boardName: 80,
  revisionLabel: 40,
  refDes: 20,
  signalName: 80,
  unit: 20,
  sessionDetail: 80,
  enteredText: 40,
  note: 2000,
} as const;

export function describeMaxLength(maxLength: number): string {
  return `Use at most ${maxLength} characters.`;
}
