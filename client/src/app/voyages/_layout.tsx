import { SplitStack } from "@/ui/SplitStack";
import { VoyageList } from "@/voyages/components/VoyageList";

export default function VoyagesLayout() {
  return <SplitStack list={<VoyageList />} />;
}
