import { useState } from 'react';
import type { RoomSlot, TimeRange } from '../../types/rooms';
import {
  getAvailableSelection,
  selectSlot,
  type SlotSelection,
} from '../../utils/rooms/slotSelection';
import { useServerConfig } from '../common/useServerConfig';

type SlotSelectionState = { selection: SlotSelection; toggleSlot: (slot: RoomSlot) => void };

export function useSlotSelection(
  slots: RoomSlot[],
  initialRange: TimeRange | null,
): SlotSelectionState {
  const maxMinutes = useServerConfig().limits.bookingMaxMinutes;
  const [lastSelection, setLastSelection] = useState<SlotSelection>({ range: initialRange });
  const selection = getAvailableSelection(lastSelection, slots);

  return {
    selection,
    toggleSlot: slot => setLastSelection(selectSlot(selection.range, slot, { slots, maxMinutes })),
  };
}
