import type { ReactElement } from "react";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { formatMegabytes } from "@/lib/download/sizes";
import { useDownloadStatus } from "@/lib/hooks/use-download";
import { closeSheet } from "@/lib/hooks/use-sheet-store";
import { showToast } from "@/lib/toasts";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Sheet } from "../common/sheet";

export function OfferDownloadSheet(): ReactElement {
  const { download } = useRuntime();

  function startDownload(): void {
    download.send({ type: "START" });
    showToast("Downloading audio. Keep the app open.");
  }

  return (
    <QuestionSheet
      title="Premium is active"
      message={useDownloadStatus().detail}
      confirmLabel="Download audio"
      cancelLabel="Not now"
      onConfirm={startDownload}
    />
  );
}

export function DeleteDownloadSheet(): ReactElement {
  const { download } = useRuntime();
  return (
    <QuestionSheet
      title="Delete the offline audio?"
      message="Phrases will need a connection to play. Your saved items stay."
      confirmLabel="Delete audio"
      cancelLabel="Keep it"
      onConfirm={() => download.send({ type: "DELETE" })}
    />
  );
}

export function CellularDownloadSheet(): ReactElement {
  const { download } = useRuntime();
  const { bytesDone, bytesTotal } = useDownloadStatus().snapshot.context;
  return (
    <QuestionSheet
      title="Continue on mobile data?"
      message={`You have left Wi-Fi, with ${formatMegabytes(bytesTotal - bytesDone)} MB of audio still to download.`}
      confirmLabel="Use mobile data"
      cancelLabel="Wait for Wi-Fi"
      onConfirm={() => download.send({ type: "ALLOW_CELLULAR" })}
    />
  );
}

interface QuestionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
}

function QuestionSheet({ title, message, confirmLabel, cancelLabel, onConfirm }: QuestionSheetProps): ReactElement {
  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title}>
      <AppText>{message}</AppText>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={closeSheet} />
    </Sheet>
  );
}
