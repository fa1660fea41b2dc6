import type { LiveLaytime } from "@maritime/domain/laytime/live";
import { startCall } from "@maritime/domain/laytime/start";
import { MAX_CALLS } from "@maritime/domain/laytime/terms";
import { callTitle } from "@maritime/domain/laytime/wording";
import { formatDate } from "@maritime/domain/time/wallClock";
import { useFieldArray } from "react-hook-form";
import { wholeTime } from "@/laytime/figures";
import { faultAt, useLaytimeForm, type LaytimeValues } from "@/laytime/hooks/useLiveLaytime";
import { useOpenItem } from "@/laytime/hooks/useOpenItem";
import { IconButton } from "@/ui/Button";
import { confirm } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { CallFields } from "./CallFields";

type TypedCall = LaytimeValues["ports"][number];

function titleOf({ kind, portId, portName }: TypedCall): string {
  return callTitle({ kind: kind ?? "load", portId, portName: portName ?? "" });
}

function summaryOf({ commencement, events }: TypedCall): string {
  const time = wholeTime(commencement);
  return `${time ? formatDate(time) : "Not commenced"} · ${counted(events.length, "event")}`;
}

/** The port calls, and under them the fields of the one that is chosen. */
export function CallList({ live }: { live: LiveLaytime }) {
  const { control, getValues } = useLaytimeForm();
  const { fields, append, remove } = useFieldArray({ control, name: "ports" });
  const faults = [...live.unreadable, ...live.faults];
  const [chosen, setOpen] = useOpenItem(0, faultAt(faults, "ports")?.path[1]);
  const open = Math.min(chosen ?? 0, fields.length - 1);
  const calls = getValues("ports");

  function add(): void {
    append(startCall(fields.length === 0 ? "load" : "discharge"), { shouldFocus: false });
    setOpen(fields.length);
  }

  async function discard(position: number, call: TypedCall): Promise<void> {
    const confirmed = await confirm({
      title: `Remove “${titleOf(call)}”?`,
      message: "Its times and events go with it.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!confirmed) return;
    setOpen(position < open ? open - 1 : open);
    remove(position);
  }

  return (
    <>
      <Section title="Port calls">
        {fields.map(({ id }, position) => {
          const call = calls[position];
          const fault = position === open ? undefined : faultAt(faults, "ports", position);
          if (!call) return null;
          return (
            <Row
              key={id}
              title={`${position + 1}. ${titleOf(call)}`}
              subtitle={summaryOf(call)}
              selected={position === open}
              onPress={() => setOpen(position)}
              trailing={
                <IconButton
                  icon="delete-outline"
                  tone="textSecondary"
                  label={`Remove call ${position + 1}`}
                  onPress={() => discard(position, call)}
                />
              }
            >
              {fault && (
                <Text variant="secondary" tone="danger">
                  {fault.message}
                </Text>
              )}
            </Row>
          );
        })}
        {fields.length < MAX_CALLS ? (
          <Row
            tone="accent"
            title="Add a port call"
            mark={<Icon name="add" tone="accent" />}
            onPress={add}
          />
        ) : (
          <Row tone="textSecondary" title={`The limit is ${MAX_CALLS} port calls`} />
        )}
      </Section>
      {fields[open] && (
        <CallFields key={`${open} of ${fields.length}`} position={open} live={live} />
      )}
    </>
  );
}
