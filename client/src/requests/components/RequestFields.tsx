import { REGION_LABELS } from "@maritime/domain/ports/regions";
import { CONTACT_LABELS, LOCATION_LABELS, TYPE_LABELS } from "@maritime/domain/requests/labels";
import { MAX_DESCRIPTION, MAX_TITLE, type RequestPost } from "@maritime/domain/requests/request";
import { skippedTimeMessage, toInstant } from "@maritime/domain/time/zone";
import { tidyWallClock } from "@maritime/domain/time/wallClock";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { VesselPicker } from "@/fleet/components/VesselPicker";
import {
  DateField,
  DateTimeField,
  NumberField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from "@/forms/fields";
import type { Editor } from "@/forms/useEditor";
import { PortField } from "@/ports/components/PortField";
import { usePort } from "@/ports/hooks/usePorts";
import { useToday } from "@/requests/hooks/useToday";
import { optionsOf } from "@/requests/wording";
import { ScrollBody } from "@/ui/layout";
import { Section } from "@/ui/Section";

interface Props {
  editor: Editor<RequestPost>;
}

const TYPES = optionsOf(TYPE_LABELS);
const REGIONS = optionsOf(REGION_LABELS);
const CONTACTS = optionsOf(CONTACT_LABELS);
const LOCATIONS = optionsOf(LOCATION_LABELS);
const CODE = { blankAsNull: true, autoCapitalize: "characters", autoCorrect: false } as const;

/** A fold starts open when one of its fields is filled in. */
function useStartsFolded({ form }: Props["editor"], fields: (keyof RequestPost)[]): boolean {
  return useState(() => fields.every((field) => !form.getValues(field)))[0];
}

function PlaceFields({ editor: { control, form } }: Props) {
  const [portId, neededBy] = useWatch({ control, name: ["portId", "neededBy"] });
  const today = useToday(portId ?? null);
  return (
    <Section title="Where and when">
      <PortField
        control={control}
        name="portId"
        label="Port"
        optional
        onChange={(port) => port && form.setValue("region", port.region, { shouldValidate: true })}
      />
      <SelectField
        control={control}
        name="region"
        label="Region"
        options={REGIONS}
        disabled={Boolean(portId)}
      />
      <DateField
        control={control}
        name="neededBy"
        label="Needed by"
        warning={neededBy && neededBy < today ? "This date has passed." : undefined}
      />
      <SwitchField control={control} name="urgent" label="Urgent" />
    </Section>
  );
}

function ContactFields({ editor: { control } }: Props) {
  const method = useWatch({ control, name: "contactMethod" });
  const isPhone = method === "phone";
  return (
    <Section
      footer={
        method === "inApp"
          ? "Members respond in a private thread. Your sign-in address is never shown."
          : "Every member can see this while the request is open, and can still respond in the app."
      }
    >
      <SegmentedField control={control} name="contactMethod" label="Contact" options={CONTACTS} />
      {method !== "inApp" && (
        <TextField
          control={control}
          name="contactValue"
          label={isPhone ? "Phone number" : "E-mail address"}
          inputMode={isPhone ? "tel" : "email"}
          autoComplete={isPhone ? "tel" : "email"}
          autoCapitalize="none"
          autoCorrect={false}
          blankAsNull
        />
      )}
    </Section>
  );
}

function EquipmentFields({ editor }: Props) {
  const { control } = editor;
  const folded = useStartsFolded(editor, [
    "maker",
    "model",
    "serial",
    "partNumber",
    "impaCode",
    "quantity",
  ]);
  return (
    <Section folded={folded} title="Maker, part number and quantity">
      <TextField control={control} name="maker" label="Maker" limit={80} blankAsNull />
      <TextField control={control} name="model" label="Model" limit={80} {...CODE} />
      <TextField control={control} name="serial" label="Serial number" limit={80} {...CODE} />
      <TextField control={control} name="partNumber" label="Part number" limit={80} {...CODE} />
      <TextField control={control} name="impaCode" label="IMPA code" limit={20} {...CODE} />
      <NumberField control={control} name="quantity" label="Quantity" />
      <TextField
        control={control}
        name="unit"
        label="Unit"
        placeholder="pcs, sets, m, litres"
        limit={20}
        autoCapitalize="none"
        blankAsNull
      />
    </Section>
  );
}

function CallFields({ editor }: Props) {
  const { control, form } = editor;
  const folded = useStartsFolded(editor, ["vesselId", "eta", "etd", "serviceLocation"]);
  const [type, portId, vesselId, vesselName, eta, etd] = useWatch({
    control,
    name: ["type", "portId", "vesselId", "vesselName", "eta", "etd"],
  });
  const zone = usePort(portId)?.tz;
  const skipped = (typed: string | null) => {
    const time = typed && tidyWallClock(typed);
    return time && zone && toInstant(time, zone) === null
      ? skippedTimeMessage(time, zone)
      : undefined;
  };

  return (
    <Section folded={folded} title="Vessel, ETA and ETD" footer="Times are port time.">
      <VesselPicker
        optional
        value={vesselId ?? null}
        savedName={vesselName ?? undefined}
        onChange={(vessel) => {
          form.setValue("vesselId", vessel?.id ?? null);
          form.setValue("vesselName", vessel?.name ?? null);
          form.setValue("vesselImo", vessel?.imo ?? null);
          // Publishing is a choice about one ship.
          form.setValue("vesselPublished", false);
        }}
      />
      {vesselName ? (
        <SwitchField
          control={control}
          name="vesselPublished"
          label="Publish her name and IMO"
          hint="Unless you do, only you can see which ship it is."
        />
      ) : null}
      {type === "service" && (
        <SegmentedField
          control={control}
          name="serviceLocation"
          label="Ship will be"
          options={LOCATIONS}
        />
      )}
      <DateTimeField control={control} name="eta" label="ETA" warning={skipped(eta)} />
      <DateTimeField control={control} name="etd" label="ETD" warning={skipped(etd)} />
    </Section>
  );
}

export function RequestFields({ editor }: Props) {
  const { control } = editor;
  return (
    <ScrollBody>
      <Section>
        <SegmentedField control={control} name="type" label="Type" options={TYPES} />
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="What do you need?"
          limit={MAX_TITLE}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="Every member can read this."
          limit={MAX_DESCRIPTION}
          multiline
        />
      </Section>
      <PlaceFields editor={editor} />
      <ContactFields editor={editor} />
      <EquipmentFields editor={editor} />
      <CallFields editor={editor} />
    </ScrollBody>
  );
}
