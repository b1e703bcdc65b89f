export const MAX_ACTIVE_POINT_COUNT = 500;
export const MAX_PERCENT_TOLERANCE = 1000;
export const MIN_OUTLINE_MM = 1;
export const MAX_OUTLINE_MM = 2000;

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
