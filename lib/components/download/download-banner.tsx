import type { ReactNode } from "react";

import { useAccess } from "@/lib/hooks/use-access";
import { useDownloadStatus } from "@/lib/hooks/use-download";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { LinkRow } from "../common/link-row";
import { DownloadProgress } from "./download-progress";

/** Tells a subscriber that the offline audio is unfinished or outdated. */
export function DownloadBanner(): ReactNode {
  const { title, detail, isUnfinished, isOutdated } = useDownloadStatus();
  const { isLocked } = useAccess(PREMIUM_FEATURE);
  if (isLocked || !(isUnfinished || isOutdated)) {
    return null;
  }
  return (
    <LinkRow href="/settings" title={title} caption={detail}>
      <DownloadProgress />
    </LinkRow>
  );
}
