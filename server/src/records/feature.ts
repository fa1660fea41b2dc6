import { COLLECTIONS } from "@maritime/domain/records/collections";
import type { FlatRecord } from "@maritime/domain/records/wire";
import type { Feature } from "../context";
import { listRecords } from "./read";
import { recordRoutes } from "./routes";
import { advanceCounters } from "./write";

export const recordsFeature: Feature = {
  routes: recordRoutes,

  async exportAccount(db, memberId) {
    const exported: Record<string, FlatRecord[]> = {};
    for (const collection of Object.keys(COLLECTIONS)) {
      const records: FlatRecord[] = (exported[collection] = []);
      for await (const page of listRecords(db, memberId, collection)) records.push(...page);
    }
    return exported;
  },

  async eraseAccount(transaction, memberId) {
    // Waits for a write under way, and makes the next one wait until the account is gone.
    await advanceCounters(transaction, [memberId]);
    for (const table of ["records", "recordVersions", "recordCounters"] as const) {
      await transaction.deleteFrom(table).where("ownerId", "=", memberId).execute();
    }
  },
};
