import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LicenseTextScreen } from "@/lib/components/app-shell/deferred-components";

export default function LicenseTextRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LicenseTextScreen packageIndex={Number(id)} />;
}
