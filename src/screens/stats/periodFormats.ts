import type { BinSize } from '../../hooks/stats/volume';

export const PERIOD_FORMATS: Record<BinSize, Intl.DateTimeFormatOptions> = {
  day: { day: 'numeric', month: 'short' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};
