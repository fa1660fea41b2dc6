import { FleetList } from "@/fleet/components/FleetList";
import { SplitStack } from "@/ui/SplitStack";

export default function FleetLayout() {
  return <SplitStack list={<FleetList />} />;
}
