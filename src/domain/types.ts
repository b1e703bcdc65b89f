// Ids are lower-case UUIDs. Times are UTC ISO strings with milliseconds. Empty text is ''.

export interface Board {
  id: string;
  name: string;
  revisionLabel: string;
  notes: string;
  /** Millimetres. */
  outlineWidth: number;
  outlineHeight: number;
  /** CAD coordinates of the top-left corner in millimetres; null until a CAD import sets them. */
  cadOriginX: number | null;
  cadOriginY: number | null;
  createdAt: string;
  updatedAt: string;
}

export type Outline = Pick<Board, 'outlineWidth' | 'outlineHeight'>;
export type BoardSnapshot = Outline & Pick<Board, 'name' | 'revisionLabel'>;

export type Side = 'top' | 'bottom';
export type ToleranceType = 'abs' | 'pct' | 'range' | 'none';

/**
 * 'abs' and 'pct' use `nominal` and `tolValue`. 'range' uses `minValue`, `maxValue` or both.
 * `nominal` is optional for 'range' and 'none'. Unused fields are null.
 */
export interface Limits {
  unit: string;
  tolType: ToleranceType;
  nominal: number | null;
  tolValue: number | null;
  minValue: number | null;
  maxValue: number | null;
}

export interface TestPoint extends Limits {
  id: string;
  boardId: string;
  refDes: string;
  signalName: string;
  instruction: string;
  side: Side;
  /** Fractions of the outline from its top-left corner, seen from the top; both null if unplaced. */
  x: number | null;
  y: number | null;
  order: number;
  archived: boolean;
}

export type SessionState = 'draft' | 'completed' | 'adopted' | 'archived';

export interface SessionDetails {
  title: string;
  serialNumber: string;
  operator: string;
  instrument: string;
  notes: string;
}

export interface SessionHeader extends SessionDetails {
  id: string;
  boardId: string;
  state: SessionState;
  prevState: 'completed' | 'adopted' | null;
  sourceSessionId: string | null;
  isBaseline: boolean;
  startedAt: string;
  completedAt: string | null;
  adoptedAt: string | null;
  checksum: string | null;
}

export interface SessionSnapshot {
  boardSnapshot: BoardSnapshot;
  pointSnapshot: TestPoint[];
}

export type Session = SessionHeader & SessionSnapshot;

export type Result = 'pass' | 'fail' | 'missing' | 'recorded';

/** At most one of the three fields is set. */
export interface Measurement {
  /** In the point's unit. */
  value: number | null;
  overRange: boolean;
  skipped: boolean;
}

export interface Reading extends Measurement {
  id: string;
  sessionId: string;
  testPointId: string;
  /** The text as typed, so that trailing zeros survive. Empty without `value` or `overRange`. */
  enteredText: string;
  note: string;
  enteredAt: string;
  /** Computed on every write, and never recomputed once the session is sealed. */
  result: Result;
}

export interface SessionContent {
  session: Session;
  readings: Reading[];
}
