import { useState } from 'react';
import type { RoomSlot } from '../../types/rooms';
import {
  EMPTY_SELECTION,
  getAvailableSelection,
  selectSlot,
  type SlotSelection,
} from '../../utils/rooms/slotSelection';
import { useServerConfig } from '../common/useServerConfig';

type SlotSelectionState = { selection: SlotSelection; toggleSlot: (slot: RoomSlot) => void };

export function useSlotSelection(slots: RoomSlot[]): SlotSelectionState {
  const maxMinutes = useServerConfig().limits.bookingMaxMinutes;
  const [lastSelection, setLastSelection] = useState(EMPTY_SELECTION);
  const selection = getAvailableSelection(lastSelection, slots);

  return {
    selection,
    toggleSlot: slot => setLastSelection(selectSlot(selection.range, slot, { slots, maxMinutes })),
  };
}
