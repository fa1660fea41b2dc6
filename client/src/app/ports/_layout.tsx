import { PortList } from "@/ports/components/PortList";
import { SplitStack } from "@/ui/SplitStack";

export default function PortsLayout() {
  return <SplitStack list={<PortList />} />;
}
