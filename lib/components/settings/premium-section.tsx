import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { openPaywall } from "@/lib/hooks/use-access";
import { useRestorePurchases } from "@/lib/hooks/use-restore-purchases";
import { openSubscriptionsPage } from "@/lib/premium/subscriptions-page";
import { showToast } from "@/lib/toasts";

import { Spinner } from "../common/spinner";
import { SettingsRow, SettingsSection } from "./settings-row";

export function PremiumSection(): ReactElement {
  const { billing, premium } = useRuntime();
  const { status, entitlement } = useStore(premium);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  function manageSubscription(): void {
    (billing?.openManage() ?? openSubscriptionsPage()).catch(() => showToast("The store page couldn’t be opened."));
  }

  return (
    <SettingsSection title="Premium">
      {status === "active" ? (
        <SettingsRow title="Premium is active" caption={entitlement?.plan ? `Billed ${entitlement.plan}` : undefined} />
      ) : (
        <SettingsRow title="Get Premium" caption="All phrases, word cards and offline audio." onPress={openPaywall} />
      )}
      <SettingsRow
        title="Restore purchases"
        trailing={isRestoring ? <Spinner color="accent" /> : undefined}
        onPress={restorePurchases}
      />
      <SettingsRow title="Manage subscription" onPress={manageSubscription} />
    </SettingsSection>
  );
}
