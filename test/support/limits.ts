import type { Limits } from '../../src/domain/types';

export const RECORD_ONLY: Limits = {
  unit: 'V',
  tolType: 'none',
  nominal: null,
  tolValue: null,
  minValue: null,
  maxValue: null,
};

export function createPercent(nominal: number, tolValue: number): Limits {
  return {
    ...RECORD_ONLY,
    tolType: 'pct',
    nominal,
    tolValue,
  };
}

export function createAbsolute(nominal: number, tolValue: number): Limits {
  return {
    ...RECORD_ONLY,
    tolType: 'abs',
    nominal,
    tolValue,
  };
}

export function createRange(minValue: number | null, maxValue: number | null, unit = 'V'): Limits {
  return {
    ...RECORD_ONLY,
    tolType: 'range',
    minValue,
    maxValue,
    unit,
  };
}

export function createMeasurement(value: number | null) {
  return {
    value,
    overRange: false,
    skipped: false,
  };
}
