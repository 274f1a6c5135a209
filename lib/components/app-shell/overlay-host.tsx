import { PortalHost } from "@rn-primitives/portal";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntimeNotices } from "@/lib/hooks/use-runtime-notices";
import { useIsSheetOpen } from "@/lib/hooks/use-sheet-store";

import { SheetHost } from "./deferred-components";
import { ToastHost } from "./toast-host";

/** Draws sheets above the screens and toasts above both. No screen is a native modal, which would cover them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  useRuntimeNotices();
  // `inert` keeps a browser's keyboard focus out of the covered screen.
  const coveredProps = { "aria-hidden": isSheetOpen, inert: isSheetOpen };
  return (
    <View style={styles.container}>
      <View {...coveredProps} collapsable={false} style={styles.container}>
        {children}
      </View>
      <SheetHost />
      <PortalHost />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
