import type { ContentError } from "../content/content-error";
import type { Located } from "../content/sources";
import type { SceneEntry } from "./sources";

type TopicEntry = Located<{ id: string; situations: string[] }>;

/** Checks that every situation has a scene, and that every scene has a situation. */
export function checkCoverage(scenes: SceneEntry[], topics: TopicEntry[]): ContentError[] {
  return [...findMissingScenes(scenes, topics), ...findUnknownScenes(scenes, topics)];
}

function findMissingScenes(scenes: SceneEntry[], topics: TopicEntry[]): ContentError[] {
  const sceneIds = new Set(scenes.map(({ id }) => id));
  return topics.flatMap((topic) =>
    topic.situations
      .filter((id) => !sceneIds.has(id))
      .map((id) => ({
        ...topic.getLocation("situations", topic.situations.indexOf(id)),
        message: `Situation "${id}" has no scene in pictures/scenes/${topic.id}.yaml.`,
      })),
  );
}

function findUnknownScenes(scenes: SceneEntry[], topics: TopicEntry[]): ContentError[] {
  return scenes
    .filter(({ id, topicId }) => !topics.some((topic) => topic.id === topicId && topic.situations.includes(id)))
    .map(({ id, topicId, location }) => ({ ...location, message: `Topic "${topicId}" has no situation "${id}".` }));
}
