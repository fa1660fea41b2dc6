import { CONGESTION_LEVELS } from "@maritime/domain/ports/congestion";
import { reportCongestion, useCongestion } from "@/ports/hooks/useReadings";
import { CONGESTION_LABELS, UNKNOWN } from "@/ports/labels";
import { attempt } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { SegmentedRow } from "@/ui/inputs/choiceRows";
import { ValueRow } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { ago, useNow } from "@/ui/time";
import { toast } from "@/ui/Toast";
import { CONGESTION_STATUS } from "./PortBadges";

const OPTIONS = CONGESTION_LEVELS.map((value) => ({ value, label: CONGESTION_LABELS[value] }));

export function CongestionPanel({ portId }: { portId: string }) {
  const now = useNow();
  const congestion = useCongestion()(portId);
  return (
    <Section>
      {congestion ? (
        <ValueRow
          label="Congestion"
          value={CONGESTION_LABELS[congestion.level]}
          tone={CONGESTION_STATUS[congestion.level]}
          note={`${counted(congestion.count, "member report")} in seven days, the latest ${ago(congestion.latestAt, now)}.`}
        />
      ) : (
        <ValueRow
          label="Congestion"
          value={UNKNOWN}
          tone="textSecondary"
          note="No member has reported in seven days."
        />
      )}
      <SegmentedRow
        label="Your report"
        value={congestion?.mine ?? null}
        options={OPTIONS}
        onChange={async (level) => {
          if (await attempt("Not reported", () => reportCongestion(portId, level)))
            toast("Reported");
        }}
      />
    </Section>
  );
}
