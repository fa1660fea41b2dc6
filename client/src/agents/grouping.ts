import type { Agent } from "@maritime/domain/agents/agent";
import { foldName } from "@maritime/domain/ports/names";
import type { Port } from "@maritime/domain/ports/port";

export type AgentListItem = { key: string } & ({ heading: string } | { agent: Agent });

const byText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Ports by name, each followed by its agents, the best rated first. */
export function groupByPort(
  agents: readonly Agent[],
  find: (id: string) => Port | undefined,
): AgentListItem[] {
  const placed = agents.map((agent) => {
    const port = find(agent.portId);
    const heading = port ? `${port.name}, ${port.country}` : agent.portId;
    const portId = port?.id ?? agent.portId;
    return { agent, heading, group: `${foldName(heading)} ${portId}`, name: foldName(agent.name) };
  });
  placed.sort(
    (a, b) =>
      byText(a.group, b.group) ||
      (b.agent.rating ?? 0) - (a.agent.rating ?? 0) ||
      byText(a.name, b.name),
  );
  return placed.flatMap(({ agent, heading, group }, index): AgentListItem[] => {
    const row = { key: agent.id, agent };
    return group === placed[index - 1]?.group ? [row] : [{ key: group, heading }, row];
  });
}
