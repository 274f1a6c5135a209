import type { AudioStatus } from "expo-audio";

import type { FakeAudioModule } from "./fake-audio-module";

const IOS_SEEK_DURATION_MS = 20;

/** What the server or the disk does when a player requests a URI. */
export interface ClipResponse {
  /** `Infinity` is a request that hangs. */
  latencyMs: number;
  durationMs: number;
  /** Makes the load fail with this message. */
  error?: string;
  /** Makes the data end early, either with no event or with an error. */
  truncation?: { positionMs: number; result: "stalled" | "failed" };
}

type MediaState = "empty" | "loading" | "ready" | "stalled" | "ended" | "failed";

/**
 * expo-audio's `AudioPlayer` on Jest's fake timers, modelled on its AudioPlayer.swift, AudioPlayer.kt and
 * AudioPlayer.web.ts. It has not been compared with a device.
 */
export class FakeAudioPlayer {
  volume = 1;
  /** `wasPlaying` on iOS and `isPaused` on Android. `pause` does not clear it. */
  isMarkedForResume = false;

  private uri = "";
  private response?: ClipResponse;
  private state: MediaState = "empty";
  /** AVPlayer's `rate != 0`, ExoPlayer's `playWhenReady` or the audio element's `!paused`. */
  private isPlayRequested = false;
  private isReleased = false;
  private rate = 1;
  private isPitchKept = true;
  private basePositionMs = 0;
  private baseTimeMs = 0;
  private loadTimer?: ReturnType<typeof setTimeout>;
  private endTimer?: ReturnType<typeof setTimeout>;
  private listeners: ((status: Partial<AudioStatus>) => void)[] = [];

  constructor(private readonly module: FakeAudioModule) {}

  get isAudible(): boolean {
    return this.isPlayRequested && this.state === "ready";
  }

  get positionMs(): number {
    return this.basePositionMs + (this.isAudible ? (performance.now() - this.baseTimeMs) * this.rate : 0);
  }

  get currentTime(): number {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }

  get duration(): number {
    return this.hasState("ready", "stalled", "ended") ? (this.response?.durationMs ?? 0) / 1000 : 0;
  }

  get isLoaded(): boolean {
    return this.module.platform === "android" ? this.hasState("ready") : this.hasState("ready", "stalled", "ended");
  }

  get isBuffering(): boolean {
    return {
      ios: this.hasState("empty", "loading", "stalled", "failed"),
      android: this.hasState("loading", "stalled"),
      web: false,
    }[this.module.platform];
  }

  get playing(): boolean {
    this.assertNotReleased();
    return this.module.platform === "web" ? this.isPlayRequested : this.isAudible;
  }

  get paused(): boolean {
    this.assertNotReleased();
    return this.module.platform === "android" ? !this.isAudible : !this.isPlayRequested;
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listeners.push(listener);
  }

  replace({ uri }: { uri: string }): void {
    this.assertNotReleased();
    this.uri = uri;
    this.requestSource(0);
    if (this.module.platform === "web") {
      this.rate = 1;
    }
  }

  setPlaybackRate(rate: number, pitchCorrectionQuality?: string): void {
    this.applyChange(() => {
      this.rate = rate;
      this.isPitchKept = this.module.platform !== "web" || pitchCorrectionQuality === "high";
    });
  }

  play(): void {
    this.module.requestAudioFocus();
    this.setPlayRequested(true);
  }

  pause(): void {
    this.setPlayRequested(false);
    this.module.scheduleIosDeactivation();
  }

  async seekTo(seconds: number): Promise<void> {
    this.assertNotReleased();
    if (this.module.platform === "android") {
      // ExoPlayer keeps no back buffer, so it reads the source again.
      this.requestSource(seconds * 1000);
      return;
    }
    const responseAtCall = this.response;
    if (this.module.platform === "ios") {
      await new Promise((resolve) => setTimeout(resolve, IOS_SEEK_DURATION_MS));
    }
    if (this.response === responseAtCall) {
      this.setState(this.state === "failed" ? "failed" : "ready", seconds * 1000);
    }
  }

  remove(): void {
    this.assertNotReleased();
    this.module.registeredPlayers.delete(this);
  }

  /** Silences the player without giving up the audio focus. */
  release(): void {
    clearTimeout(this.loadTimer);
    clearTimeout(this.endTimer);
    this.state = "empty";
    this.response = undefined;
    this.isReleased = true;
    this.module.livePlayers.delete(this);
  }

  setPlayRequested(isPlayRequested: boolean): void {
    this.applyChange(() => (this.isPlayRequested = isPlayRequested));
  }

  /** On a phone an event crosses threads, so it can arrive after `replace` or `release`. */
  private emitStatus(fields: Partial<AudioStatus> = {}): void {
    const status = { playing: this.isAudible, currentTime: this.positionMs / 1000, error: null, ...fields };
    const delayMs = this.module.platform === "web" ? 0 : this.module.eventDelayMs;
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), delayMs);
  }

  private requestSource(positionMs: number): void {
    const response = this.module.requestClip(this.uri);
    this.response = response;
    this.setState("loading", positionMs);
    clearTimeout(this.loadTimer);
    if (response.latencyMs !== Infinity) {
      this.loadTimer = setTimeout(
        () => (response.error === undefined ? this.setState("ready", positionMs) : this.failPlayback(response.error)),
        response.latencyMs,
      );
    }
  }

  private handleEndOfData({ durationMs, truncation }: ClipResponse): void {
    if (truncation?.result === "failed") {
      this.failPlayback("The connection was lost.");
    } else if (truncation) {
      this.setState("stalled", truncation.positionMs);
    } else {
      // `play` sets the AVQueuePlayer's `actionAtItemEnd` to `.pause`, so the item stays current and seekable.
      this.stopPlayback("ended", durationMs);
      this.emitStatus({ didJustFinish: true });
      this.module.scheduleIosDeactivation();
    }
  }

  private failPlayback(error: string): void {
    // An AVQueuePlayer removes a failed item.
    this.stopPlayback("failed", this.module.platform === "ios" ? 0 : this.positionMs);
    this.emitStatus({ error });
  }

  private stopPlayback(state: MediaState, positionMs: number): void {
    this.setState(state, positionMs);
    // ExoPlayer keeps `playWhenReady`, so a later seek or source starts by itself.
    if (this.module.platform !== "android") {
      this.isPlayRequested = false;
    }
  }

  private setState(state: MediaState, positionMs: number): void {
    this.applyChange(() => {
      this.state = state;
      this.basePositionMs = positionMs;
    });
  }

  /** Runs `change`, and updates the clock, the end timer, the module and the listeners to match. */
  private applyChange(change: () => void): void {
    this.assertNotReleased();
    const wasAudible = this.isAudible;
    this.basePositionMs = this.positionMs;
    this.baseTimeMs = performance.now();
    change();

    const { uri, response, rate, isPitchKept, volume, basePositionMs, isAudible } = this;
    clearTimeout(this.endTimer);
    if (isAudible && response) {
      const remainingMs = (response.truncation?.positionMs ?? response.durationMs) - basePositionMs;
      this.endTimer = setTimeout(() => this.handleEndOfData(response), remainingMs / rate);
    }
    if (isAudible && !wasAudible) {
      this.module.plays.push({ uri, rate, isPitchKept, volume, startPositionMs: basePositionMs });
    } else if (wasAudible && !isAudible) {
      this.module.abandonAndroidFocus();
    }
    this.emitStatus();
  }

  private hasState(...states: MediaState[]): boolean {
    this.assertNotReleased();
    return states.includes(this.state);
  }

  private assertNotReleased(): void {
    if (this.isReleased && this.module.platform !== "web") {
      this.module.useAfterReleaseCount += 1;
      throw new Error("Cannot use shared object that was already released");
    }
  }
}
