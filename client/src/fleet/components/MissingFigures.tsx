import { missingFor } from "@maritime/domain/fleet/readiness";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { router } from "expo-router";
import { fieldsInWords } from "@/fleet/describe";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const PURPOSES = [
  { purpose: "voyage", title: "For estimates and bunker plans" },
  { purpose: "stowage", title: "For stowage" },
] as const;

/** What a vessel still lacks, and for which tool. */
export function MissingFigures({ vessel }: { vessel: Vessel }) {
  const rows = PURPOSES.flatMap(({ purpose, title }) => {
    const missing = missingFor(purpose, vessel);
    if (missing.length === 0) return [];
    return (
      <Row
        key={purpose}
        chevron
        title={title}
        subtitle={`Add her ${fieldsInWords(missing)}.`}
        onPress={() => router.push(`/fleet/${vessel.id}/edit`)}
      />
    );
  });
  return rows.length > 0 && <Section title="Missing figures">{rows}</Section>;
}
