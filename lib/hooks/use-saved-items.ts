import { useRuntime } from "../contexts/runtime-context";
import { addSavedItem, removeSavedItem, type SavedItem } from "../saved/saved-items";
import { showSaveFailureToast, showToast } from "../toasts";

interface SavedItemActions {
  saveItem: (item: SavedItem) => void;
  /** Removes `item` at once and offers to undo. */
  removeItem: (item: SavedItem) => void;
}

export function useSavedItemActions(): SavedItemActions {
  const { savedItems } = useRuntime();

  function saveItem(item: SavedItem): void {
    savedItems.updateValue((items) => addSavedItem(items, item)).catch(showSaveFailureToast);
  }

  function removeItem(item: SavedItem): void {
    showToast("Removed from Saved", { label: "Undo", onPress: () => saveItem(item) });
    savedItems.updateValue((items) => removeSavedItem(items, item)).catch(showSaveFailureToast);
  }

  return { saveItem, removeItem };
}
