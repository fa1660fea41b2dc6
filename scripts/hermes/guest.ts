/** The side of `runOnHermes` that runs inside the VM. */
import { RESULT_MARK, type HermesAssets, type HermesJob } from "./job";

declare function print(line: string): void;
declare const hermesJob: HermesJob;

/** The VM reads no files, so an asset arrives as a string of one character a byte. */
function toBytes(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function answer(main: (input: unknown, assets: HermesAssets) => unknown): void {
  const assets = Object.fromEntries(
    Object.entries(hermesJob.assets).map(([name, text]) => [name, toBytes(text)]),
  );
  Promise.resolve()
    .then(() => main(JSON.parse(hermesJob.input), assets))
    .then(
      (output) => ({ output }),
      (error: unknown) => ({ error: error instanceof Error ? error.stack : String(error) }),
    )
    .then((result) => print(RESULT_MARK + JSON.stringify(result)));
}
