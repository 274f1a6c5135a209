import type { ContentError } from "../content/content-error";
import type { Located } from "../content/sources";
import type { ObjectEntry, PictureSources, SceneEntry } from "./sources";

type TextEntry = Located<{ id: string }>;
type TopicEntry = TextEntry & { situations: string[] };

/** Checks that every situation and topic has a picture, and that every picture entry has a known id. */
export function checkCoverage(
  pictures: PictureSources,
  { topics, dictTopics, words }: { topics: TopicEntry[]; dictTopics: TextEntry[]; words: TextEntry[] },
): ContentError[] {
  return [
    ...findMissingScenes(pictures.scenes, topics),
    ...findUnknownScenes(pictures.scenes, topics),
    ...findMissingIcons(pictures.topicIcons, topics),
    ...findMissingIcons(pictures.dictionaryIcons, dictTopics),
    ...findUnknownIds(pictures.topicIcons, topics, "topic"),
    ...findUnknownIds(pictures.dictionaryIcons, dictTopics, "dictionary topic"),
    ...findUnknownIds(pictures.words, words, "word"),
  ];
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

function findMissingIcons(icons: ObjectEntry[], topics: TextEntry[]): ContentError[] {
  return topics
    .filter((topic) => !icons.some(({ id }) => id === topic.id))
    .map((topic) => ({ ...topic.getLocation(), message: `Topic "${topic.id}" has no icon in pictures/icons.yaml.` }));
}

function findUnknownIds(entries: ObjectEntry[], textEntries: TextEntry[], typeName: string): ContentError[] {
  const knownIds = new Set(textEntries.map(({ id }) => id));
  return entries
    .filter(({ id }) => !knownIds.has(id))
    .map(({ id, location }) => ({ ...location, message: `No ${typeName} has the id "${id}".` }));
}
