import { create } from 'zustand';

export const SHEET_CLOSE_DURATION_MS = 200;
const MODAL_TEARDOWN_DURATION_MS = 100;

interface SheetState {
  /** Open sheets, lowest first. */
  openIds: string[];
  /** Sheets that stay mounted for their closing animation. */
  closingIds: string[];
}

export const useSheetStore = create<SheetState>(() => ({ openIds: [], closingIds: [] }));

function markOpen(sheetId: string): void {
  useSheetStore.setState(({ openIds }) => ({ openIds: [...openIds, sheetId] }));
}

function closeSheet(sheetId: string): void {
  const { openIds, closingIds } = useSheetStore.getState();
  if (!openIds.includes(sheetId)) return;
  const isOtherSheet = (id: string) => id !== sheetId;
  useSheetStore.setState({
    openIds: openIds.filter(isOtherSheet),
    closingIds: [...closingIds, sheetId],
  });
  setTimeout(
    () =>
      useSheetStore.setState((state) => ({ closingIds: state.closingIds.filter(isOtherSheet) })),
    SHEET_CLOSE_DURATION_MS,
  );
}

/**
 * Opens a sheet and returns the function that closes it. Opening is delayed while another sheet
 * closes, because iOS presents one modal per view controller.
 */
export function openSheet(sheetId: string): () => void {
  if (useSheetStore.getState().closingIds.length === 0) {
    markOpen(sheetId);
    return () => closeSheet(sheetId);
  }
  const timer = setTimeout(
    () => markOpen(sheetId),
    SHEET_CLOSE_DURATION_MS + MODAL_TEARDOWN_DURATION_MS,
  );
  return () => {
    clearTimeout(timer);
    closeSheet(sheetId);
  };
}
