import { isLive } from "@maritime/domain/records/content";
import type { MessagePost } from "@maritime/domain/requests/message";
import { type Href, router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { newId } from "@/platform/ids";
import { deviceSync } from "@/sync/deviceSync";
import type { Edits } from "@/sync/engine/edits";
import type { Row as StoredRow } from "@/sync/engine/row";
import { Button, Cluster } from "@/ui/Button";
import { attempt, confirm } from "@/ui/dialog";
import { EMBLEMS } from "@/ui/emblems";
import { money } from "@/ui/format";
import { Row } from "@/ui/Row";
import { Hairline, Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { wordsOf } from "./differences";
import { DifferenceTable } from "./DifferenceTable";
import { type AttentionItem, copyOfMine, describeItem, isCollection } from "./items";

interface Choice {
  label: string;
  /** What the choice gives up. The member is asked first. */
  loses?: string;
  run(edits: Edits): Promise<void>;
}

function conflictChoices(row: StoredRow, { mine, theirs, noun }: AttentionItem): Choice[] {
  if (!theirs) return [];
  const keepMine: Choice = {
    label: "Keep mine",
    loses: !isLive(theirs.value)
      ? undefined
      : `The ${noun} on the server is ${isLive(mine) ? "replaced by this one" : "deleted"}.`,
    run: (edits) => edits.keepMine(row, theirs.version),
  };
  const takeTheirs: Choice = {
    label: "Take theirs",
    loses: isLive(mine) ? "What was changed on this device is lost." : undefined,
    run: (edits) => edits.discard(row),
  };
  if (!mine || !isLive(mine) || !isLive(theirs.value) || !isCollection(row.kind)) {
    return [keepMine, takeTheirs];
  }
  const keepBoth: Choice = {
    label: "Keep both",
    run: (edits) => edits.keepBoth(row, copyOfMine(mine, newId())),
  };
  return [keepMine, takeTheirs, keepBoth];
}

function refusalChoices(row: StoredRow, { mine, href, noun }: AttentionItem): Choice[] {
  const isOnServer = row.server !== null || (row.kind === "requests" && row.draft?.base !== null);
  const edit = { label: "Edit", run: async () => router.push(href as Href) };
  return [
    ...(href && isLive(mine) ? [edit] : []),
    { label: "Retry", run: (edits) => edits.retry(row) },
    {
      label: "Discard",
      loses: isOnServer
        ? `The ${noun} goes back to what the server holds.`
        : `The server does not have this ${noun}, so it is gone for good.`,
      run: (edits) => edits.discard(row),
    },
  ];
}

function reasonFor(row: StoredRow, { mine, theirs }: AttentionItem): string | undefined {
  if (!theirs) return row.problem?.message;
  if (!isLive(theirs.value) && isLive(mine)) {
    return "It was changed here, and deleted on another device. Keeping yours brings it back.";
  }
  if (!isLive(mine) && isLive(theirs.value)) {
    return "It was deleted here, and changed on another device. Taking theirs brings it back.";
  }
  return "It was changed here and on another device.";
}

function titleOf({ quote, chosenQuoteId }: MessagePost): string {
  if (quote) return `Your quote of ${money(quote.price, quote.currency)}`;
  return chosenQuoteId ? "Your choice of a quote" : "Your message";
}

export interface BoardTitles {
  /** The requests on this device by id, to say which one a message is about. */
  requests: ReadonlyMap<string, { title: string }>;
}

/** One draft that the server did not take: why, and the ways to settle it. */
export function AttentionCard({ row, requests }: { row: StoredRow } & BoardTitles) {
  const item = useMemo(() => describeItem(row), [row]);
  const [isBusy, setIsBusy] = useState(false);
  const { noun, tool, mine, theirs, message } = item;
  const title = message ? titleOf(message) : item.title;
  const subtitle = message ? requests.get(message.requestId)?.title : wordsOf(noun);

  async function settle({ label, loses, run }: Choice): Promise<void> {
    const question = { title: `${label}?`, message: loses, confirmLabel: label };
    if (loses && !(await confirm({ ...question, destructive: true }))) return;
    setIsBusy(true);
    await attempt("Not settled", () => run(deviceSync.requireEngine().edits));
    setIsBusy(false);
  }

  return (
    <Section>
      <Row title={title} subtitle={subtitle} emblem={tool && EMBLEMS[tool]} />
      {message?.body ? (
        <Text selectable tone="textSecondary" style={styles.reason}>
          “{message.body}”
        </Text>
      ) : null}
      <Text style={styles.reason}>{reasonFor(row, item)}</Text>
      {mine && theirs?.value && <DifferenceTable mine={mine} theirs={theirs.value} />}
      <View style={styles.choices}>
        <Hairline />
        <Cluster>
          {(theirs ? conflictChoices : refusalChoices)(row, item).map((choice) => (
            <Button
              key={choice.label}
              small
              label={choice.label}
              accessibleName={`${choice.label}: ${title}`}
              disabled={isBusy}
              onPress={() => void settle(choice)}
            />
          ))}
        </Cluster>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: 16, paddingBottom: 12 },
  choices: { paddingHorizontal: 16, paddingVertical: 12 },
});
