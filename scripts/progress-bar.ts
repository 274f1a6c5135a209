import { SingleBar } from "cli-progress";

/** Starts a progress bar on standard error. Without a terminal it prints a line every five seconds. */
export function startProgressBar(label: string, total: number): SingleBar {
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}, {duration_formatted}`,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  progressBar.start(total, 0);
  return progressBar;
}
