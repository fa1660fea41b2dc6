import { FleetList } from "@/fleet/components/FleetList";
import { SplitIndex } from "@/ui/SplitStack";

export default function FleetRoute() {
  return (
    <SplitIndex list={<FleetList />} hint="Choose a vessel to see her figures and her work." />
  );
}
