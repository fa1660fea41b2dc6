import { useLocalSearchParams } from "expo-router";
import { NewRequestForm } from "@/requests/components/RequestForm";
import { WithRequest } from "@/requests/components/WithRequest";

export default function NewRequestRoute() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  if (!from) return <NewRequestForm />;
  return <WithRequest id={from}>{(request) => <NewRequestForm from={request} />}</WithRequest>;
}
