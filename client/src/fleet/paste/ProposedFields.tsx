import { PROPOSED_FIELDS, type ProposedField } from "@maritime/domain/fleet/description/proposal";
import { PERFORMANCE_FIGURES, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import { vesselSchema } from "@maritime/domain/fleet/vessel";
import { vesselWarnings } from "@maritime/domain/fleet/warnings";
import { readAsTyped } from "@maritime/domain/records/asTyped";
import { useWatch } from "react-hook-form";
import { useFleet } from "@/fleet/hooks/useFleet";
import { NumberField, TextField } from "@/forms/fields";
import { plain } from "@/ui/format";
import { Section } from "@/ui/Section";
import type { PasteEditor } from "./usePaste";

const NEEDED: readonly ProposedField[] = ["name", ...PERFORMANCE_FIGURES];

/** The vessel's fields, each over the words that it was read from. All can be corrected. */
export function ProposedFields({ paste, proposal }: Pick<PasteEditor, "paste" | "proposal">) {
  const { words, values } = proposal;
  const kept = paste.asNew ? null : proposal.known;
  const { value: typed } = readAsTyped(vesselSchema, useWatch());
  const warnings = vesselWarnings(typed, useFleet());

  function hintOn(name: ProposedField): string | undefined {
    const before = kept?.[name];
    const replaces = typeof before === "number" && before !== values[name];
    return words[name] && `“${words[name]}”${replaces ? ` · Fleet has ${plain(before)}` : ""}`;
  }

  function field(name: ProposedField) {
    const notes = {
      hint: hintOn(name),
      warning: warnings.find(({ field }) => field === name)?.message,
    };
    if (name === "name") {
      return (
        <TextField
          key={name}
          name={name}
          label="Name"
          limit={80}
          autoCapitalize="words"
          autoCorrect={false}
          {...notes}
        />
      );
    }
    if (name === "imo") {
      return (
        <TextField
          key={name}
          name={name}
          label="IMO number"
          inputMode="numeric"
          blankAsNull
          {...notes}
        />
      );
    }
    return <NumberField key={name} name={name} {...VESSEL_FIGURES[name]} {...notes} />;
  }

  const read = PROPOSED_FIELDS.filter((name) => words[name]);
  const unread = PROPOSED_FIELDS.filter((name) => !words[name]);
  const lacking = unread.filter(
    (name) => NEEDED.includes(name) && !values[name] && values[name] !== 0,
  );
  const others = unread.filter((name) => !lacking.includes(name));
  return (
    <>
      {read.length > 0 && <Section title="Read from the text">{read.map(field)}</Section>}
      {lacking.length > 0 && (
        <Section
          title="Still blank"
          footer="A name and two speeds are enough to save. An estimate needs the consumption too: 0 means none."
        >
          {lacking.map(field)}
        </Section>
      )}
      {others.length > 0 && (
        <Section folded title={kept ? "Kept from Fleet" : "Other particulars"}>
          {others.map(field)}
        </Section>
      )}
    </>
  );
}
