/** What passes between Node and the Hermes VM. */
export interface HermesJob {
  input: string;
  assets: Record<string, string>;
}

export type HermesAssets = Record<string, Uint8Array>;

/** Starts the one printed line that holds the result. */
export const RESULT_MARK = "@@result ";
