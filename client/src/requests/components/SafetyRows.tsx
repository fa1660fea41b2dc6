import { useState } from "react";
import { blockMember } from "@/requests/actions";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { ReportSheet, type ReportTarget } from "./ReportSheet";

interface Props {
  /** Given when the request itself can be reported. */
  requestId?: string;
  memberId: string;
  name: string;
}

export function SafetyRows({ requestId, memberId, name }: Props) {
  const [target, setTarget] = useState<ReportTarget | null>(null);
  return (
    <>
      <Section folded title="Report or block">
        {requestId ? (
          <Row
            title="Report this request"
            onPress={() => setTarget({ targetType: "request", targetId: requestId })}
          />
        ) : null}
        <Row
          title={`Report ${name}`}
          onPress={() => setTarget({ targetType: "member", targetId: memberId })}
        />
        <Row title={`Block ${name}`} tone="danger" onPress={() => blockMember(memberId, name)} />
      </Section>
      {target && <ReportSheet target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
