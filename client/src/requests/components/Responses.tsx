import { standingQuote } from "@maritime/domain/requests/quotes";
import { router } from "expo-router";
import { useThreads } from "@/requests/hooks/useRequests";
import { isUnposted, type ShownRequest } from "@/requests/shown";
import { ALERTS_NOTE } from "@/requests/wording";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { ThreadRow } from "./ThreadRow";

/** The author's view of every thread. */
export function Responses({ request }: { request: ShownRequest }) {
  const threads = useThreads(request.id);
  const quotes = threads.filter(({ messages }) => standingQuote(messages)).length;
  if (isUnposted(request)) return null;

  return (
    <Section bare title="Responses" footer={`Responders cannot see one another. ${ALERTS_NOTE}`}>
      <Section>
        {threads.map(({ responderId }) => (
          <ThreadRow key={responderId} request={request} responderId={responderId} />
        ))}
        {threads.length === 0 && (
          <Row title="No responses yet" subtitle="Each responder gets a private thread with you." />
        )}
      </Section>
      {quotes > 0 && (
        <Button
          kind="primary"
          icon="view-column"
          label={quotes === 1 ? "Review the quote" : `Compare ${quotes} quotes`}
          onPress={() => router.push(`/requests/${request.id}/quotes`)}
        />
      )}
    </Section>
  );
}
