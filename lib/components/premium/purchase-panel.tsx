import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useCloseScreen } from "@/lib/hooks/use-close-screen";
import { usePlanOffers } from "@/lib/hooks/use-plan-offers";
import { useRestorePurchases } from "@/lib/hooks/use-restore-purchases";
import { useSetting } from "@/lib/hooks/use-setting";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { BillingService, PlanOffer } from "@/lib/premium/billing-service";
import type { Plan } from "@/lib/premium/entitlement";
import { showToast } from "@/lib/toasts";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { ITEM_GAP } from "../common/list";
import { Note } from "../common/note";
import { RadioCard } from "../common/radio-card";
import { LoadingState } from "../common/spinner";

const PLAN_LABELS = { weekly: { title: "Weekly", period: "week" }, yearly: { title: "Yearly", period: "year" } };

export function PurchasePanel({ billing }: { billing: BillingService }): ReactElement {
  const closePaywall = useCloseScreen();
  const { offers, reloadOffers } = usePlanOffers(billing);

  const { isRestoring, restorePurchases } = useRestorePurchases(closePaywall);
  return (
    <>
      {offers === "loading" && <LoadingState />}
      {offers === "failed" && (
        <Note icon="offline" text="The prices couldn’t be loaded. Check your connection.">
          <Button label="Try again" onPress={reloadOffers} />
        </Note>
      )}
      {Array.isArray(offers) && <PlanPicker offers={offers} onPurchased={closePaywall} />}
      <Button label="Restore purchases" variant="plain" isBusy={isRestoring} onPress={restorePurchases} />
    </>
  );
}

function PlanPicker({ offers, onPurchased }: { offers: PlanOffer[]; onPurchased: () => void }): ReactElement {
  const { premium, download } = useRuntime();
  const [selectedPlan, setSelectedPlan] = useState<Plan>(offers[0]?.plan ?? "weekly");
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [hasOfferedDownload, setHasOfferedDownload] = useSetting("hasOfferedDownload");

  function handlePurchase(): void {
    onPurchased();
    if (hasOfferedDownload || !download.getSnapshot().matches("none")) {
      showToast("Premium is active");
    } else {
      setHasOfferedDownload(true);
      openSheet({ kind: "offer-download" });
    }
  }

  async function purchaseSelectedPlan(): Promise<void> {
    setIsPurchasing(true);
    try {
      if (await premium.purchasePlan(selectedPlan)) {
        handlePurchase();
      }
    } catch {
      showToast("The purchase didn’t go through. Please try again.");
    }
    setIsPurchasing(false);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {offers.map(({ plan, price }) => (
          <RadioCard key={plan} isSelected={plan === selectedPlan} onSelect={() => setSelectedPlan(plan)}>
            <AppText variant="label">{PLAN_LABELS[plan].title}</AppText>
            <AppText>{`${price} a ${PLAN_LABELS[plan].period}`}</AppText>
          </RadioCard>
        ))}
      </View>
      <Button label="Buy Premium" isBusy={isPurchasing} onPress={() => void purchaseSelectedPlan()} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {`Renews every ${PLAN_LABELS[selectedPlan].period} until you cancel it in your store account.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: ITEM_GAP },
});
