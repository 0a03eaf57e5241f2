import { useState } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { selectConfirmedMachines, selectSortedMachines } from '@/store/machines/resultSelectors';
import type { Machine } from '@/types/machine';

export interface MachineResults {
  /** The machines that pass the filter, nearest first. */
  machines: readonly Machine[];
  /** The same machines, with that of the last pressed marker first. */
  rows: readonly Machine[];
  selectedOsmId: string | null;
  isConfirmedOnly: boolean;
  changeFilter: (isConfirmedOnly: boolean) => void;
  selectRow: (osmId: string) => void;
  selectMarker: (osmId: string) => void;
  clearSelection: () => void;
}

/** The filter and the selection that the map and the list share. */
export function useMachineResults(): MachineResults {
  const [isConfirmedOnly, setIsConfirmedOnly] = useState(false);
  const [selectedOsmId, setSelectedOsmId] = useState<string | null>(null);
  // Rows vary in height, so the list cannot scroll to one that it has not rendered yet.
  const [pinnedOsmId, setPinnedOsmId] = useState<string | null>(null);
  const machines = useAppSelector((state) =>
    isConfirmedOnly ? selectConfirmedMachines(state) : selectSortedMachines(state),
  );

  function clearSelection() {
    setSelectedOsmId(null);
    setPinnedOsmId(null);
  }

  return {
    machines,
    rows: [
      ...machines.filter((machine) => machine.osmId === pinnedOsmId),
      ...machines.filter((machine) => machine.osmId !== pinnedOsmId),
    ],
    selectedOsmId,
    isConfirmedOnly,
    changeFilter: (isEnabled) => {
      setIsConfirmedOnly(isEnabled);
      clearSelection();
    },
    selectRow: setSelectedOsmId,
    selectMarker: (osmId) => {
      setSelectedOsmId(osmId);
      setPinnedOsmId(osmId);
    },
    clearSelection,
  };
}
