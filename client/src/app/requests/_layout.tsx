import { Board } from "@/requests/components/Board";
import { SplitStack } from "@/ui/SplitStack";

export default function RequestsLayout() {
  return <SplitStack list={<Board />} />;
}
