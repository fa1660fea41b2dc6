import { useLocalSearchParams } from "expo-router";
import { QuoteComparison } from "@/requests/components/QuoteComparison";
import { WithRequest } from "@/requests/components/WithRequest";

export default function QuotesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRequest id={id} authorOnly>
      {(request) => <QuoteComparison request={request} />}
    </WithRequest>
  );
}
