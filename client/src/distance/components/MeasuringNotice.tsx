import { loadChart, type Measuring } from "@/distance/hooks/useSeaRoute";
import { Loading } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";

/** Says why a route with both its ends has no miles. */
export function MeasuringNotice({ measuring }: { measuring: Measuring }) {
  switch (measuring.status) {
    case "loading":
      return <Loading label="Reading the sea chart" />;
    case "chartMissing":
      return (
        <Notice status="danger" action={{ label: "Retry", onPress: loadChart }}>
          The sea chart could not be read. In a browser it needs a link once, and then works without
          one.
        </Notice>
      );
    case "refused":
      return (
        <Notice status="warning">
          {measuring.fault.error === "NO_ROUTE"
            ? "No sea route joins these two. Allow a canal or strait, or choose a port that is open to the sea."
            : "A position is on land. Check its letters and signs, or choose the port that she is in."}
        </Notice>
      );
    default:
      return null;
  }
}
