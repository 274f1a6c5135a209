import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { logFailure } from "../log";
import type { ReadonlyStore } from "../storage/persisted-store";

/** What the system reports. It can be stale, so it never prevents a request. */
export interface Connection {
  isOnline: boolean;
  isCellular: boolean;
}

/** Returns a store that notifies at launch, on each network change and on each return to the foreground. */
export function startConnectionMonitor(): ReadonlyStore<Connection> {
  const { setState, ...store } = createStore<Connection>(() => ({ isOnline: true, isCellular: false }));

  function applyNetworkState({ isConnected, isInternetReachable, type }: NetworkState): void {
    setState({
      isOnline: isConnected !== false && isInternetReachable !== false,
      isCellular: type === NetworkStateType.CELLULAR,
    });
  }

  function readNetworkState(): void {
    getNetworkStateAsync().then(applyNetworkState, (error: unknown) => {
      logFailure("Reading the network state")(error);
      applyNetworkState({});
    });
  }

  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      readNetworkState();
    }
  });
  readNetworkState();
  return store;
}
