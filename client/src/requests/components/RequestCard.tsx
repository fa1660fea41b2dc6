import { dueIn } from "@maritime/domain/requests/dates";
import { TYPE_LABELS } from "@maritime/domain/requests/labels";
import { formatDate } from "@maritime/domain/time/wallClock";
import type { Href } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePort } from "@/ports/hooks/usePorts";
import { useToday } from "@/requests/hooks/useToday";
import type { ShownRequest } from "@/requests/shown";
import { placeOf } from "@/requests/wording";
import type { QueuedWrite } from "@/sync/hooks/useOutbox";
import { EMBLEMS } from "@/ui/emblems";
import { counted } from "@/ui/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { StatusMarks, UnreadMark, WriteMark } from "./marks";

const TYPE_ICONS = { sparePart: "settings", service: "engineering" } as const;

interface Props {
  request: ShownRequest;
  unread: number;
  isMine: boolean;
  /** A message of the member's on this request that has not landed. */
  reply: QueuedWrite<"messages"> | undefined;
  selected: boolean;
  onOpen: (href: Href) => void;
}

export const RequestCard = memo(function RequestCard(props: Props) {
  const { request, unread, isMine, reply, selected, onOpen } = props;
  const { id, type, title, portId, neededBy, status, responderCount } = request;
  const today = useToday(portId);
  const due = neededBy && status === "open" ? dueIn(neededBy, today) : null;
  const isThisYear = neededBy?.slice(0, 4) === today.slice(0, 4);
  const date = neededBy && formatDate(neededBy, isThisYear ? "EEE d MMM" : "d MMM yyyy");
  const write = request.write ?? reply;
  const about = [isMine && "Yours", responderCount > 0 && counted(responderCount, "responder")];

  return (
    <Row
      title={title}
      subtitle={`${TYPE_LABELS[type]} · ${placeOf(request, usePort(portId))}`}
      emblem={{ ...EMBLEMS.requests, icon: TYPE_ICONS[type] }}
      selected={selected}
      onPress={() => onOpen(`/requests/${id}`)}
    >
      {date ? (
        <Text variant="secondary">
          Needed by {date}
          {due && " · "}
          {due && (
            <Text variant="label" tone={due.overdue ? "danger" : "text"}>
              {due.label}
            </Text>
          )}
        </Text>
      ) : null}
      <View style={styles.marks}>
        <StatusMarks request={request} />
        {write && <WriteMark write={write} />}
        <Text variant="secondary" numberOfLines={1} style={styles.about}>
          {about.filter(Boolean).join(" · ")}
        </Text>
        <UnreadMark count={unread} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6, marginTop: 4 },
  about: { flexGrow: 1, flexBasis: 0 },
});
