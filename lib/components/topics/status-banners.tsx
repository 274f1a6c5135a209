import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ITEM_GAP } from "../common/list";
import { DownloadBanner } from "../download/download-banner";
import { ReconnectNote } from "../premium/reconnect-note";

export function StatusBanners(): ReactElement {
  return (
    <View style={styles.banners}>
      <ReconnectNote />
      <DownloadBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: ITEM_GAP },
});
