import { usePathname } from "expo-router";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { closeSheets, type SheetRequest, useSheetStore } from "@/lib/hooks/use-sheet-store";

import { CellularDownloadSheet, DeleteDownloadSheet, OfferDownloadSheet } from "../download/download-sheets";
import { ReportSheet } from "../reports/report-sheet";
import { WordSheet } from "../words/word-sheet";

export function SheetHost(): ReactNode {
  const request = useSheetStore(({ requests }) => requests.at(-1));
  const pathname = usePathname();
  // These sheets belong to the screen that opened them.
  useEffect(() => {
    return () => closeSheets(["word", "report", "delete-download"]);
  }, [pathname]);
  return request && <RequestedSheet request={request} />;
}

function RequestedSheet({ request }: { request: SheetRequest }): ReactElement {
  switch (request.kind) {
    case "word":
      return <WordSheet wordId={request.wordId} tappedForm={request.tappedForm} />;
    case "report":
      return <ReportSheet target={request.target} />;
    case "offer-download":
      return <OfferDownloadSheet />;
    case "delete-download":
      return <DeleteDownloadSheet />;
    case "cellular-download":
      return <CellularDownloadSheet />;
  }
}
