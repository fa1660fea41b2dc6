import { mkdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import type * as Seeds from "./seeds";

/** Replaces one passage of a source file, named from the repository's root. */
export type Patch = [file: string, passage: string, replacement: string];

const ROOT = fileURLToPath(new URL("../../../..", import.meta.url));

/** Builds seeds.ts into one module, with any patches applied as the source loads. Gives its path. */
export async function bundleSimulation(name: string, patches: Patch[] = []): Promise<string> {
  const folder = join(ROOT, ".cache", "simulation");
  mkdirSync(folder, { recursive: true });
  const outfile = join(folder, `${name}.mjs`);
  const sources = new Map<string, string>();
  for (const [file, passage, replacement] of patches) {
    const path = join(ROOT, file);
    const source = sources.get(path) ?? readFileSync(path, "utf8");
    if (!source.includes(passage)) throw new Error(`${file} no longer holds: ${passage}`);
    sources.set(path, source.replace(passage, replacement));
  }
  await build({
    entryPoints: [fileURLToPath(new URL("seeds.ts", import.meta.url))],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    tsconfigRaw: { compilerOptions: { baseUrl: ROOT, paths: { "@/*": ["client/src/*"] } } },
    plugins: [
      {
        name: "patches",
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /^[^./]/ }, ({ path }) =>
            /^@(maritime)?\//.test(path) ? undefined : { external: true },
          );
          onLoad({ filter: /\.ts$/ }, ({ path }) =>
            sources.has(path) ? { contents: sources.get(path), loader: "ts" } : undefined,
          );
        },
      },
    ],
  });
  return outfile;
}

/** Loads a bundle past Vitest's own module loader, which would halve its speed. */
export function loadSimulation(path: string): typeof Seeds {
  return createRequire(import.meta.url)(path);
}
