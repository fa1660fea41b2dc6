/** `npm run admin`: from the source, so that it never rebuilds files under a running server. */
import { installWhatIsMissing } from "../support/install.js";

await installWhatIsMissing();
const { register } = await import("tsx/esm/api");
register();
await import("../../server/src/main.ts");
