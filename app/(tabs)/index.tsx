import type { ReactElement } from "react";

import { TopicsScreen } from "@/lib/components/topics/topics-screen";

export default function TopicsRoute(): ReactElement {
  return <TopicsScreen />;
}
