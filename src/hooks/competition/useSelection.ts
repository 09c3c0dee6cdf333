import { useState } from 'react';

export interface Selection {
  selectedIds: string[];
  isChanged: boolean;
  toggleId(id: string): void;
}

export function useSelection(initialIds: string[] = []): Selection {
  const [changedIds, setChangedIds] = useState<string[] | null>(null);
  return {
    selectedIds: changedIds ?? initialIds,
    isChanged: changedIds !== null,
    toggleId: id =>
      setChangedIds(previousIds => {
        const ids = previousIds ?? initialIds;
        return ids.includes(id)
          ? ids.filter(other => other !== id)
          : [...ids, id];
      }),
  };
}
