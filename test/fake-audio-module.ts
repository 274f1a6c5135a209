import type { AudioPlayer } from "expo-audio";

import { type ClipResponse, FakeAudioPlayer } from "./fake-audio-player";

export const PHONE_PLATFORMS = ["ios", "android"] as const;
export const PLATFORMS = [...PHONE_PLATFORMS, "web"] as const;
export type AudioPlatform = (typeof PLATFORMS)[number];

export const DEFAULT_RESPONSE: ClipResponse = { latencyMs: 50, durationMs: 1500 };
const IOS_DEACTIVATION_DELAY_MS = 100;

/** A moment at which a player became audible. */
interface PlayRecord {
  uri: string;
  rate: number;
  isPitchKept: boolean;
  volume: number;
  startPositionMs: number;
}

/** The state that expo-audio's players share, modelled on its AudioModule.swift and AudioModule.kt. */
export class FakeAudioModule {
  /** Overrides of `DEFAULT_RESPONSE`, by URI. */
  readonly responses = new Map<string, Partial<ClipResponse>>();
  readonly requestedUris: string[] = [];
  readonly plays: PlayRecord[] = [];
  /** The players on which `release` has not been called. */
  readonly livePlayers = new Set<FakeAudioPlayer>();
  /** The players on which `remove` has not been called. */
  readonly registeredPlayers = new Set<FakeAudioPlayer>();
  eventDelayMs = 2;
  /** While true, the audio of other apps is ducked. */
  hasAudioFocus = false;
  createdPlayerCount = 0;
  peakPlayerCount = 0;
  useAfterReleaseCount = 0;
  private isInCall = false;

  constructor(readonly platform: AudioPlatform) {}

  createPlayer(): AudioPlayer {
    const player = new FakeAudioPlayer(this);
    this.livePlayers.add(player);
    this.registeredPlayers.add(player);
    this.createdPlayerCount += 1;
    this.peakPlayerCount = Math.max(this.peakPlayerCount, this.livePlayers.size, this.registeredPlayers.size);
    return player as unknown as AudioPlayer;
  }

  listAudiblePlayers(): FakeAudioPlayer[] {
    return [...this.livePlayers].filter((player) => player.isAudible);
  }

  requestClip(uri: string): ClipResponse {
    this.requestedUris.push(uri);
    return { ...DEFAULT_RESPONSE, ...this.responses.get(uri) };
  }

  requestAudioFocus(): void {
    if (this.platform === "ios" && this.isInCall) {
      throw new Error("Session activation failed");
    }
    this.hasAudioFocus = this.platform !== "web";
  }

  /** iOS deactivates the session only after `pause` or the end of an item. */
  scheduleIosDeactivation(): void {
    if (this.platform === "ios") {
      setTimeout(() => this.abandonFocusIfSilent(), IOS_DEACTIVATION_DELAY_MS);
    }
  }

  /** Android abandons the focus whenever a live player stops being audible. */
  abandonAndroidFocus(): void {
    if (this.platform === "android") {
      this.abandonFocusIfSilent();
    }
  }

  /** The app enters the background, headphones are unplugged on iOS, or a media key is pressed in a browser. */
  pauseAllPlayers(): void {
    for (const player of this.listAudiblePlayers()) {
      player.isMarkedForResume = this.platform !== "web";
      player.setPlayRequested(false);
    }
  }

  /** The app enters the foreground. */
  resumeMarkedPlayers(): void {
    for (const player of this.registeredPlayers) {
      if (player.isMarkedForResume) {
        player.isMarkedForResume = false;
        player.setPlayRequested(true);
      }
    }
  }

  /** Another app ducks this one. The volume is not restored if the clip ends first. */
  duckPlayers(): void {
    this.listAudiblePlayers().forEach((player) => (player.volume /= 2));
  }

  startCall(): void {
    this.isInCall = true;
    if (this.platform === "ios") {
      this.duckPlayers();
      this.listAudiblePlayers().forEach((player) => player.setPlayRequested(false));
    } else {
      this.pauseAllPlayers();
    }
  }

  endCall(): void {
    this.isInCall = false;
    this.resumeMarkedPlayers();
  }

  private abandonFocusIfSilent(): void {
    if (this.listAudiblePlayers().length === 0) {
      this.hasAudioFocus = false;
    }
  }
}
