import { useBoard } from "@/requests/hooks/useBoard";
import { AttentionScreen } from "@/sync/attention/AttentionScreen";

export default function AttentionRoute() {
  return <AttentionScreen requests={useBoard().requests} />;
}
