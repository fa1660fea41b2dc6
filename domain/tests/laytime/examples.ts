/** Friday 08:00 to Tuesday 08:00 in Singapore, with four days allowed. */
export const CALL = {
  kind: "load",
  portId: "SGSIN",
  portName: "Singapore",
  tz: "Asia/Singapore",
  allowedHours: 96,
  norTendered: "2026-06-05T02:00",
  commencement: "2026-06-05T08:00",
  completed: "2026-06-09T08:00",
  events: [],
};

export const TERMS = { id: "sum", vesselName: "Aurora", rule: "SHEX", demurrageRate: 24_000 };

/** `count` showers of 20 minutes, one every `everyMinutes` from `start`. */
export function showers(count: number, start: string, everyMinutes: number) {
  const at = (minute: number) =>
    new Date(Date.parse(`${start}Z`) + minute * 60_000).toISOString().slice(0, 16);
  return Array.from({ length: count }, (_, index) => ({
    from: at(index * everyMinutes),
    to: at(index * everyMinutes + 20),
    type: "rain",
    pct: 0,
    appliesOnDemurrage: false,
    remark: `Shower ${index + 1}`,
  }));
}
