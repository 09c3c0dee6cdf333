import { useStore } from 'zustand';
import type { BowSetup } from '../../archery/equipment';
import type { EquipmentState } from '../../stores/equipmentStore';
import { useAccount } from '../useAccount';

export function useEquipment(): EquipmentState {
  return useStore(useAccount().equipmentStore);
}

/** Undefined for a null `id` and for a deleted set-up. */
export function useBowSetup(id: string | null): BowSetup | undefined {
  return useEquipment().setups.find(setup => setup.id === id);
}
