import { createDeferred } from "@/test/deferred";
import { createMemoryStorage } from "@/test/memory-storage";

import { openPersistedStore } from "../storage/persisted-store";
import { writeStoredValue } from "../storage/stored-format";
import { DAY_MS, type Entitlement, ENTITLEMENT_FORMAT } from "./entitlement";
import { createPremiumStore } from "./premium-store";

const NOW = "2027-03-01T12:00:00.000Z";
const PREMIUM: Entitlement = { premium: true, plan: "weekly", checkedAt: NOW };
const NOT_PREMIUM: Entitlement = { premium: false, plan: null, checkedAt: NOW };
const BILLING_ERROR = new Error("The store is unreachable.");

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function createHangingMethod(): jest.Mock {
  return jest.fn(() => new Promise(() => {}));
}

/** Opens a store whose billing requests hang unless a test sets their result. */
async function openStore(cachedEntitlement: Entitlement | null) {
  const storage = createMemoryStorage();
  await writeStoredValue(storage, ENTITLEMENT_FORMAT, cachedEntitlement);
  const billing = {
    getPlans: createHangingMethod(),
    purchase: createHangingMethod(),
    restore: createHangingMethod(),
    getEntitlement: createHangingMethod(),
    openManage: createHangingMethod(),
  };
  const store = createPremiumStore(await openPersistedStore(storage, ENTITLEMENT_FORMAT), billing);

  /** Starts a refresh and returns the function that completes it. */
  function startRefresh(): (entitlement: Entitlement) => Promise<void> {
    const response = createDeferred<Entitlement>();
    billing.getEntitlement.mockReturnValueOnce(response.promise);
    const refreshPromise = store.refreshEntitlement();
    return (entitlement) => {
      response.resolve(entitlement);
      return refreshPromise;
    };
  }

  return { storage, billing, store, startRefresh, getStatus: () => store.getState().status };
}

describe("refreshEntitlement", () => {
  it("keeps cached premium while the request hangs", async () => {
    const { startRefresh, getStatus } = await openStore(PREMIUM);

    startRefresh();
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getStatus()).toBe("active");
  });

  it("publishes no locked status when the request fails", async () => {
    const { billing, store, getStatus } = await openStore(PREMIUM);
    const statuses = new Set([getStatus()]);
    store.subscribe(({ status }) => statuses.add(status));
    billing.getEntitlement.mockRejectedValue(BILLING_ERROR);

    await expect(store.refreshEntitlement()).rejects.toBe(BILLING_ERROR);

    expect([...statuses]).toEqual(["active"]);
  });

  it("locks at once on a definite non-premium response", async () => {
    const { billing, store, getStatus } = await openStore(PREMIUM);
    billing.getEntitlement.mockResolvedValue(NOT_PREMIUM);

    await store.refreshEntitlement();

    expect(getStatus()).toBe("inactive");
  });

  it("marks a cache older than 7 days as unverified while the request hangs", async () => {
    const { startRefresh, getStatus } = await openStore(PREMIUM);
    jest.advanceTimersByTime(7 * DAY_MS + 1);

    startRefresh();

    expect(getStatus()).toBe("unverified");
  });

  it("applies a late response while a newer request hangs", async () => {
    const { startRefresh, getStatus } = await openStore(null);
    const completeOlderRefresh = startRefresh();
    startRefresh();

    await completeOlderRefresh(PREMIUM);

    expect(getStatus()).toBe("active");
  });

  it("applies the newer of two overlapping requests when it completes last", async () => {
    const { startRefresh, getStatus } = await openStore(null);
    const completeOlderRefresh = startRefresh();
    const completeNewerRefresh = startRefresh();

    await completeOlderRefresh(NOT_PREMIUM);
    await completeNewerRefresh(PREMIUM);

    expect(getStatus()).toBe("active");
  });

  it("ignores the older of two overlapping requests when it completes last", async () => {
    const { startRefresh, getStatus } = await openStore(null);
    const completeOlderRefresh = startRefresh();
    const completeNewerRefresh = startRefresh();

    await completeNewerRefresh(PREMIUM);
    await completeOlderRefresh(NOT_PREMIUM);

    expect(getStatus()).toBe("active");
  });
});

describe.each(["purchase", "restore"] as const)("a %s", (method) => {
  function runRequest(store: ReturnType<typeof createPremiumStore>): Promise<boolean> {
    return method === "purchase" ? store.purchasePlan("weekly") : store.restorePurchases();
  }

  it("activates premium", async () => {
    const { billing, store, getStatus } = await openStore(null);
    billing[method].mockResolvedValue(PREMIUM);

    expect(await runRequest(store)).toBe(true);
    expect(getStatus()).toBe("active");
  });

  it("survives a restart", async () => {
    const { storage, billing, store } = await openStore(null);
    billing[method].mockResolvedValue(PREMIUM);
    await runRequest(store);
    await jest.runAllTimersAsync();

    const restartedStore = createPremiumStore(await openPersistedStore(storage, ENTITLEMENT_FORMAT), billing);

    expect(restartedStore.getState()).toEqual({ status: "active", entitlement: PREMIUM });
  });

  it("activates premium when the cache cannot be written", async () => {
    const { storage, billing, store, getStatus } = await openStore(null);
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full."));
    billing[method].mockResolvedValue(PREMIUM);

    await runRequest(store);
    await jest.runAllTimersAsync();

    expect(getStatus()).toBe("active");
  });

  it("changes nothing when it resolves to null", async () => {
    const { billing, store, getStatus } = await openStore(PREMIUM);
    billing[method].mockResolvedValue(null);

    expect(await runRequest(store)).toBe(false);
    expect(getStatus()).toBe("active");
  });

  it("changes nothing when it rejects", async () => {
    const { billing, store, getStatus } = await openStore(PREMIUM);
    billing[method].mockRejectedValue(BILLING_ERROR);

    await expect(runRequest(store)).rejects.toBe(BILLING_ERROR);
    expect(getStatus()).toBe("active");
  });

  it("locks at once on a definite non-premium response", async () => {
    const { billing, store, getStatus } = await openStore(PREMIUM);
    billing[method].mockResolvedValue(NOT_PREMIUM);

    expect(await runRequest(store)).toBe(false);
    expect(getStatus()).toBe("inactive");
  });

  it("is not undone by a refresh that started while it was in progress", async () => {
    const { billing, store, startRefresh, getStatus } = await openStore(null);
    billing[method].mockResolvedValue(PREMIUM);
    const requestPromise = runRequest(store);
    const completeRefresh = startRefresh();

    await requestPromise;
    await completeRefresh(NOT_PREMIUM);

    expect(getStatus()).toBe("active");
  });

  it("overrides a refresh that completed while it was in progress", async () => {
    const { billing, store, startRefresh, getStatus } = await openStore(null);
    const response = createDeferred<Entitlement>();
    billing[method].mockReturnValue(response.promise);
    const requestPromise = runRequest(store);
    const completeRefresh = startRefresh();

    await completeRefresh(NOT_PREMIUM);
    response.resolve(PREMIUM);
    await requestPromise;

    expect(getStatus()).toBe("active");
  });

  it("grants nothing without a billing service", async () => {
    const store = createPremiumStore(await openPersistedStore(createMemoryStorage(), ENTITLEMENT_FORMAT), null);

    expect(await runRequest(store)).toBe(false);
    expect(store.getState().status).toBe("inactive");
  });
});

describe("purchasePlan", () => {
  it("refreshes the entitlement after the purchase", async () => {
    const { billing, store } = await openStore(null);
    const refreshedEntitlement = { ...PREMIUM, expiresAt: "2027-03-08T12:00:00.000Z" };
    billing.purchase.mockResolvedValue(PREMIUM);
    billing.getEntitlement.mockResolvedValue(refreshedEntitlement);

    await store.purchasePlan("weekly");
    await jest.runAllTimersAsync();

    expect(store.getState().entitlement).toEqual(refreshedEntitlement);
  });
});
