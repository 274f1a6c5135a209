/** The directory under the app's documents that holds clips and packs. Android's backup rules exclude it. */
export const OFFLINE_DIRECTORY_NAME = "offline";
