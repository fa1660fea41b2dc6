import type { PortConditions } from "@maritime/domain/ports/conditions";
import type { CongestionLevel, MemberCongestion } from "@maritime/domain/ports/congestion";
import type { PortChanges } from "@maritime/domain/ports/imported";
import { api } from "@/session/session";

/** A Wi-Fi portal answers 200 with a page of its own, which must never be stored as data. */
function ours<Body>({ data }: { data: Body }, field?: keyof Body): Body {
  if (typeof data === "object" && data !== null && (!field || field in data)) return data;
  throw new Error("The answer is not the server's.");
}

export async function fetchPortChanges(after: string): Promise<PortChanges> {
  return ours(await api.get<PortChanges>("/ports/changes", { params: { after } }), "cursor");
}

export async function fetchCongestion(): Promise<Record<string, MemberCongestion>> {
  return ours(await api.get<Record<string, MemberCongestion>>("/ports/congestion"));
}

export async function sendCongestion(
  id: string,
  level: CongestionLevel,
): Promise<MemberCongestion> {
  return ours(await api.put<MemberCongestion>(`/ports/${id}/congestion`, { level }), "count");
}

export async function fetchConditions(id: string): Promise<PortConditions> {
  return ours(await api.get<PortConditions>(`/ports/${id}/conditions`), "portId");
}
