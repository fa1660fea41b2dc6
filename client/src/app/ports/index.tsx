import { PortList } from "@/ports/components/PortList";
import { SplitIndex } from "@/ui/SplitStack";

export default function PortsRoute() {
  return (
    <SplitIndex list={<PortList />} hint="Open a port, or tick two or three to compare them." />
  );
}
