import type { LiveLaytime } from "@maritime/domain/laytime/live";
import { startEvent } from "@maritime/domain/laytime/start";
import { EVENT_TERMS, lockedPct, MAX_EVENTS } from "@maritime/domain/laytime/terms";
import { formatDate } from "@maritime/domain/time/wallClock";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { wholeTime } from "@/laytime/figures";
import { faultAt, useLaytimeForm } from "@/laytime/hooks/useLiveLaytime";
import { useOpenItem } from "@/laytime/hooks/useOpenItem";
import { confirm, inform } from "@/ui/dialog";
import { plain } from "@/ui/format";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { EventFields } from "./EventFields";
import { Pager, pageOf, positionsOn } from "./Pager";

/** "Sat 6 Jun, 10:00 to 16:00", naming the second day only if it differs. */
function periodOf(typedFrom: string | null, typedTo: string | null): string {
  const [from, to] = [wholeTime(typedFrom), wholeTime(typedTo)];
  const full = (time: string) => `${formatDate(time, "EEE d MMM")}, ${time.slice(11)}`;
  if (!from || !to) return from ? `${full(from)}, with no end yet` : "No times yet";
  return `${full(from)} to ${to.startsWith(from.slice(0, 10)) ? to.slice(11) : full(to)}`;
}

/** A call's events as rows, a page at a time, of which one can be open for editing. */
export function EventList({ position, live }: { position: number; live: LiveLaytime }) {
  const { control, getValues } = useLaytimeForm();
  const { fields, append, remove } = useFieldArray({ control, name: `ports.${position}.events` });
  const faults = [...live.unreadable, ...live.faults];
  const firstAtFault = faultAt(faults, "ports", position, "events")?.path[3];
  const [open, setOpen] = useOpenItem(null, firstAtFault);
  const [turnedTo, setTurnedTo] = useState(0);
  const page = open === null ? turnedTo : pageOf(open);
  const call = getValues(`ports.${position}`);
  if (!call) return null;
  const rule = call.rule ?? getValues("rule") ?? "SHEX";

  function close(nextPage = page): void {
    setTurnedTo(nextPage);
    setOpen(null);
  }

  function add(): void {
    const count = getValues("ports").reduce((sum, { events }) => sum + events.length, 0);
    if (count >= MAX_EVENTS) {
      return void inform(`A calculation holds at most ${plain(MAX_EVENTS)} events.`);
    }
    append(startEvent(getValues(`ports.${position}`)), { shouldFocus: false });
    setOpen(fields.length);
  }

  async function discard(index: number): Promise<void> {
    const { to, remark } = getValues(`ports.${position}.events.${index}`);
    const question = { title: "Remove this event?", confirmLabel: "Remove", destructive: true };
    if ((to || remark) && !(await confirm(question))) return;
    close();
    remove(index);
  }

  function row(index: number) {
    const event = call.events[index];
    if (!event?.type) return null;
    if (index === open) {
      const actions = { onDone: () => close(), onRemove: () => discard(index) };
      return <EventFields key={index} {...{ position, index, ...actions }} faults={live.faults} />;
    }
    const { label, pct } = EVENT_TERMS[event.type];
    const fault = faultAt(faults, "ports", position, "events", index);
    return (
      <Row
        key={index}
        title={[label, event.remark].filter(Boolean).join(" · ")}
        subtitle={periodOf(event.from, event.to)}
        figure={`${lockedPct(event.type, rule) ?? event.pct ?? pct}%`}
        chevron
        onPress={() => setOpen(index)}
      >
        {fault && (
          <Text variant="secondary" tone="danger">
            {fault.message}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Section
      title={`Events at call ${position + 1}`}
      footer="Time counts in full. Add only the exceptions, such as rain or shifting."
    >
      {positionsOn(page, fields.length).map(row)}
      <Pager noun="events" count={fields.length} page={page} onChange={close} />
      <Row
        tone="accent"
        title="Add an event"
        mark={<Icon name="add" tone="accent" />}
        onPress={add}
      />
    </Section>
  );
}
