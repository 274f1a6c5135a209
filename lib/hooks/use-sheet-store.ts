import { Keyboard } from "react-native";
import { create } from "zustand";

import type { ReportTarget } from "../reports/schema";

export type SheetRequest =
  | { kind: "word"; wordId: string; tappedForm?: string }
  | { kind: "report"; target: ReportTarget }
  | { kind: "offer-download" | "delete-download" | "cellular-download" };

interface SheetState {
  /** The last request is shown, and closing it shows the previous one again. */
  requests: SheetRequest[];
}

export const useSheetStore = create<SheetState>(() => ({ requests: [] }));

export function useIsSheetOpen(): boolean {
  return useSheetStore(({ requests }) => requests.length > 0);
}

export function openSheet(request: SheetRequest): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ requests }) => ({
    requests: [...requests.filter(({ kind }) => kind !== request.kind), request],
  }));
}

export function closeSheet(): void {
  useSheetStore.setState(({ requests }) => ({ requests: requests.slice(0, -1) }));
}

export function closeSheets(kinds: SheetRequest["kind"][]): void {
  useSheetStore.setState(({ requests }) => ({ requests: requests.filter(({ kind }) => !kinds.includes(kind)) }));
}
