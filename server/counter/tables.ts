import type { Generated } from 'kysely';

export interface CounterTables {
  counterTaps: { userId: string; id: string };
  counterDays: {
    userId: string;
    date: string;
    arrowCount: number;
    changeNumber: Generated<number>;
  };
}
