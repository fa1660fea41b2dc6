import { useLocalSearchParams } from "expo-router";
import { RequestDetail } from "@/requests/components/RequestDetail";
import { WithRequest } from "@/requests/components/WithRequest";

export default function RequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRequest id={id}>{(request) => <RequestDetail request={request} />}</WithRequest>;
}
