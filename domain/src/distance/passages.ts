/** The canals and straits that a route can be told to avoid or allow. */
export const PASSAGES = {
  suez: { name: "Suez Canal", canal: true, openByDefault: true },
  panama: { name: "Panama Canal", canal: true, openByDefault: true },
  kiel: { name: "Kiel Canal", canal: true, openByDefault: false },
  corinth: { name: "Corinth Canal", canal: true, openByDefault: false },
  "bab-el-mandeb": { name: "Bab el-Mandeb", canal: false, openByDefault: true },
  bosporus: { name: "Bosporus", canal: false, openByDefault: true },
  torres: { name: "Torres Strait", canal: false, openByDefault: true },
  magellan: { name: "Strait of Magellan", canal: false, openByDefault: true },
  "northern-sea-route": { name: "Northern Sea Route", canal: false, openByDefault: false },
  "northwest-passage": { name: "Northwest Passage", canal: false, openByDefault: false },
} as const;

export type PassageId = keyof typeof PASSAGES;

export const PASSAGE_IDS = Object.keys(PASSAGES) as PassageId[];

export const CLOSED_BY_DEFAULT = PASSAGE_IDS.filter((id) => !PASSAGES[id].openByDefault);

/** Those that can change a route by thousands of miles. The chart holds distances to each. */
export const MAJOR_PASSAGES: readonly PassageId[] = [
  "suez",
  "panama",
  "bab-el-mandeb",
  "bosporus",
  "northern-sea-route",
  "northwest-passage",
];

export function isPassageId(text: string): text is PassageId {
  return (PASSAGE_IDS as string[]).includes(text);
}
