import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { useSyncExternalStore } from "react";
import { saveTextFile } from "@/platform/files";
import { storage } from "@/platform/storage";
import type { AccountRef } from "@/session/state";
import { deviceSync } from "@/sync/deviceSync";
import type { Engine } from "@/sync/engine/engine";
import { useSyncStatus } from "@/sync/hooks/useSyncStatus";
import { exportRows, moveRecords } from "@/sync/leftovers";
import { Button, Cluster } from "@/ui/Button";
import { attempt, confirm } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";

export function exportToFile(engine: Engine): void {
  void attempt("Not exported", async () => {
    const text = JSON.stringify(await exportRows(engine, storage), null, 2);
    await saveTextFile({ name: "device-records.json", mimeType: "application/json", text });
  });
}

async function tidyUp(failure: string, work: (engine: Engine) => Promise<void>): Promise<void> {
  await attempt(failure, async () => {
    const engine = deviceSync.requireEngine();
    await work(engine);
    await deviceSync.findLeftovers(engine);
  });
}

async function removeForGood(what: string, work: (engine: Engine) => Promise<void>) {
  const message = "This cannot be undone. Export them first if you may need them.";
  const question = { title: `Remove ${what}?`, message, confirmLabel: "Remove" };
  if (await confirm({ ...question, destructive: true })) await tidyUp("Not removed", work);
}

function EarlierAccount({ account }: { account: AccountRef }) {
  const move = (engine: Engine) => moveRecords(deviceSync.open(account), engine);
  const remove = () => removeForGood("those records", () => deviceSync.forget(account));
  return (
    <Section bare>
      <Notice status="warning">
        This device holds records of an earlier account with your address. That happens when the
        server is restored from a backup older than the account.
      </Notice>
      <Cluster>
        <Button small label="Move to this account" onPress={() => void tidyUp("Not moved", move)} />
        <Button small label="Export" onPress={() => exportToFile(deviceSync.open(account))} />
        <Button small kind="danger" label="Remove" onPress={() => void remove()} />
      </Cluster>
    </Section>
  );
}

function SetAsideRows({ count }: { count: number }) {
  const remove = () =>
    removeForGood("the unreadable records", async ({ keys }) =>
      storage.removeMany((await storage.entries(keys.aside)).map(([key]) => key)),
    );
  return (
    <Section bare>
      <Notice status="warning">
        {counted(count, "stored record")} could not be read and {count === 1 ? "was" : "were"} set
        aside. Whatever the server holds is fetched again; an export has the text as it was found.
      </Notice>
      <Cluster>
        <Button small label="Export" onPress={() => exportToFile(deviceSync.requireEngine())} />
        <Button small kind="danger" label="Remove" onPress={() => void remove()} />
      </Cluster>
    </Section>
  );
}

function countTooNew(): number {
  const views = deviceSync.engine?.views;
  const collections = Object.keys(COLLECTIONS) as Collection[];
  return collections.reduce((sum, name) => sum + (views?.of(name).unreadableCount() ?? 0), 0);
}

/** What the device holds but cannot show as records. */
export function Leftovers() {
  const { setAsideCount, earlierAccounts } = useSyncStatus();
  const tooNew = useSyncExternalStore(deviceSync.subscribe, countTooNew);
  return (
    <>
      {earlierAccounts.map((account) => (
        <EarlierAccount key={account.accountId} account={account} />
      ))}
      {setAsideCount > 0 && <SetAsideRows count={setAsideCount} />}
      {tooNew > 0 && (
        <Notice>
          {counted(tooNew, "record needs", "records need")} a newer version of the app. Nothing is
          lost: update the app to see {tooNew === 1 ? "it" : "them"}.
        </Notice>
      )}
    </>
  );
}
