import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export function findOnPath(...names: string[]): string | undefined {
  return (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}

export const CHROMIUM =
  process.env.CHROMIUM ?? findOnPath("chromium", "chromium-browser", "google-chrome");

export const LAUNCH_OPTIONS = {
  executablePath: CHROMIUM,
  args: ["--disable-gpu", "--disable-quic"],
};
