import type { ReactElement } from "react";

import { useCatalog } from "@/lib/hooks/use-pack";

import { List } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { Screen } from "../common/screen";
import { SituationRow } from "./situation-row";

export function SituationsScreen({ topicId }: { topicId: string }): ReactElement {
  const { topics, situations } = useCatalog();
  const topic = topics.find(({ id }) => id === topicId);
  if (!topic) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={topic.title}>
      <List
        data={situations.filter((situation) => situation.topicId === topicId)}
        initialNumToRender={7}
        renderItem={({ item }) => <SituationRow situation={item} />}
      />
    </Screen>
  );
}
