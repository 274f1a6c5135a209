import type { FileStore } from "../files/file-store";
import type { BillingService } from "../premium/billing-service";

/** What an entry point hands to the app. */
export interface AppServices {
  serverUrl: string;
  fileStore: FileStore;
  /** With `null`, free content works and the Paywall says that purchases are unavailable. */
  billing: BillingService | null;
}
