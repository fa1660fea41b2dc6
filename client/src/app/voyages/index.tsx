import { SplitIndex } from "@/ui/SplitStack";
import { VoyageList } from "@/voyages/components/VoyageList";

export default function VoyagesRoute() {
  return (
    <SplitIndex
      list={<VoyageList />}
      hint="Choose a voyage to see its cargo, freight and laytime."
    />
  );
}
