import { useLocalSearchParams } from "expo-router";
import { EditRequestForm } from "@/requests/components/RequestForm";
import { WithRequest } from "@/requests/components/WithRequest";

export default function EditRequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRequest id={id} authorOnly>
      {(request) => <EditRequestForm request={request} />}
    </WithRequest>
  );
}
