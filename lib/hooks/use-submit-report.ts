import { randomUUID } from "expo-crypto";

import { useRuntime } from "../contexts/runtime-context";
import type { Report } from "../reports/schema";
import { useCatalog } from "./use-pack";
import { useSetting } from "./use-setting";

type ReportInput = Pick<Report, "targetKind" | "targetId" | "type" | "comment" | "email">;

/** Returns a function that queues a report, and resolves once the report is stored on the device. */
export function useSubmitReport(): (input: ReportInput) => Promise<void> {
  const { reports } = useRuntime();
  const { version } = useCatalog();
  const [storedInstallId, setInstallId] = useSetting("installId");

  return (input) => {
    const installId = storedInstallId ?? randomUUID();
    setInstallId(installId);
    return reports.addReport({
      ...input,
      id: randomUUID(),
      installId,
      contentVersion: version,
      createdAt: new Date().toISOString(),
    });
  };
}
