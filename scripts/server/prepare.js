/**
 * Builds what the package ships. `prepare` is the only script that npm runs for an install from
 * a git address, but it also follows every plain install in a clone, which should build nothing.
 */
import { installPackages, run } from "../support/install.js";

const isPacking = ["pack", "publish"].includes(process.env.npm_command);
// npm sets this while it installs the dependencies of a git package that it is about to pack.
const isGitInstall = Boolean(process.env._PACOTE_NO_PREPARE_);

if (isPacking || isGitInstall) {
  await installPackages();
  await Promise.all([run("npm run -s build:web"), run("npm run -s build:server")]);
}
