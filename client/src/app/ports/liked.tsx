import { lazy, Suspense } from "react";
import { Loading } from "@/ui/EmptyState";

// The only screen with gestures and animation, whose libraries are a fifth of the app's code.
const LikedPorts = lazy(() => import("@/ports/components/LikedPorts"));

export default function LikedPortsRoute() {
  return (
    <Suspense fallback={<Loading />}>
      <LikedPorts />
    </Suspense>
  );
}
