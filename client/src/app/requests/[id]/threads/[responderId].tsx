import { useLocalSearchParams } from "expo-router";
import { Thread } from "@/requests/components/Thread";
import { WithRequest } from "@/requests/components/WithRequest";

export default function ThreadRoute() {
  const { id, responderId } = useLocalSearchParams<{ id: string; responderId: string }>();
  return (
    <WithRequest id={id}>
      {(request) => <Thread request={request} responderId={responderId} />}
    </WithRequest>
  );
}
