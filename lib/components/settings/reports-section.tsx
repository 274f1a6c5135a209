import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { formatDate } from "@/lib/format";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { describeTarget, REPORT_TYPE_LABELS } from "@/lib/reports/report-labels";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { SettingsRow, SettingsSection } from "./settings-row";

const STATUS_LABELS = { queued: "Queued", sent: "Sent", failed: "Failed" };

export function ReportsSection(): ReactElement {
  const { reports } = useRuntime();
  const phrasebook = usePhrasebook();
  const queuedReports = useStore(reports);
  return (
    <SettingsSection title="Your reports">
      {queuedReports.length === 0 && (
        <SettingsRow title="No reports yet" caption="Seen a mistake? Tap “Report a problem” on any phrase or word." />
      )}
      {queuedReports.map((report) => (
        <SettingsRow
          key={report.id}
          title={describeTarget(phrasebook, report)}
          caption={`${REPORT_TYPE_LABELS[report.type]} · ${formatDate(report.createdAt)}`}
          trailing={
            <AppText variant="tag" color={report.status === "failed" ? "error" : "secondaryText"}>
              {STATUS_LABELS[report.status]}
            </AppText>
          }
        >
          <AppText variant="caption" numberOfLines={2}>
            {report.comment}
          </AppText>
          {report.status === "failed" && (
            <Button label="Send again" variant="tonal" onPress={() => reports.retryReport(report.id)} />
          )}
        </SettingsRow>
      ))}
    </SettingsSection>
  );
}
