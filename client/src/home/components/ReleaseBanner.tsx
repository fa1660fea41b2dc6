import { proxy, useSnapshot } from "valtio";
import { watchForRelease } from "@/platform/releases";
import { Notice } from "@/ui/Notice";

const release = proxy<{ takeUp: (() => void) | null }>({ takeUp: null });
watchForRelease((takeUp) => (release.takeUp = takeUp));

export function ReleaseBanner() {
  const { takeUp } = useSnapshot(release);
  if (!takeUp) return null;
  return (
    <Notice action={{ label: "Update now", onPress: takeUp }}>
      A new version is ready. What you have typed is kept.
    </Notice>
  );
}
