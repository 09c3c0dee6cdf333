import type { BowSetupDetails, SightMark } from '../../src/archery/equipment';

export interface EquipmentTables {
  bowSetups: BowSetupDetails & { userId: string; id: string };
  sightMarks: SightMark & { userId: string; setupId: string };
}
