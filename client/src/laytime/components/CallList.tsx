import type { LiveLaytime } from "@maritime/domain/laytime/live";
import { startCall } from "@maritime/domain/laytime/start";
import { MAX_CALLS } from "@maritime/domain/laytime/terms";
import { callTitle } from "@maritime/domain/laytime/wording";
import { formatDate } from "@maritime/domain/time/wallClock";
import { useFieldArray } from "react-hook-form";
import { wholeTime } from "@/laytime/figures";
import { faultAt, useLaytimeForm, type LaytimeValues } from "@/laytime/hooks/useLiveLaytime";
import { useOpenItem } from "@/laytime/hooks/useOpenItem";
import { Button, IconButton } from "@/ui/Button";
import { confirm } from "@/ui/dialog";
import { counted } from "@/ui/format";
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
      <Section bare title="Port calls">
        <Section>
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
        </Section>
        <Button
          icon="add"
          label={
            fields.length < MAX_CALLS ? "Add a port call" : `The limit is ${MAX_CALLS} port calls`
          }
          disabled={fields.length >= MAX_CALLS}
          onPress={add}
        />
      </Section>
      {fields[open] && (
        <CallFields key={`${fields[open].id} ${open}`} position={open} live={live} />
      )}
    </>
  );
}
