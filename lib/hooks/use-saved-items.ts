import { useRuntime } from "../contexts/runtime-context";
import { addSavedItem, removeSavedItem, type SavedItem } from "../saved/saved-items";
import { showSaveFailureToast, showToast, TOAST_DURATION_MS } from "../toasts";

interface SavedItemActions {
  saveItem: (item: SavedItem) => void;
  /** Removes `item` at once and offers to undo. */
  removeItem: (item: SavedItem) => void;
}

/** A new toast replaces the visible one, so its Undo also covers the removals that the visible one covered. */
let undoBatch = { items: [] as SavedItem[], expiresAt: 0 };

function offerUndo(item: SavedItem, restoreItem: (item: SavedItem) => void): void {
  const items = Date.now() < undoBatch.expiresAt ? [...undoBatch.items, item] : [item];
  undoBatch = { items, expiresAt: Date.now() + TOAST_DURATION_MS };
  showToast(items.length === 1 ? "Removed from Saved" : `${items.length} removed from Saved`, {
    label: "Undo",
    onPress() {
      undoBatch.expiresAt = 0;
      items.forEach(restoreItem);
    },
  });
}

export function useSavedItemActions(): SavedItemActions {
  const { savedItems } = useRuntime();

  function saveItem(item: SavedItem): void {
    savedItems.updateValue((items) => addSavedItem(items, item)).catch(showSaveFailureToast);
  }

  function removeItem(item: SavedItem): void {
    offerUndo(item, saveItem);
    savedItems.updateValue((items) => removeSavedItem(items, item)).catch(showSaveFailureToast);
  }

  return { saveItem, removeItem };
}
