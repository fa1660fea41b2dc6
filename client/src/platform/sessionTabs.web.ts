import type { SessionTabs } from "./sessionTabs";

const NAME = "maritime-session";
const channel = new BroadcastChannel(NAME);

export const sessionTabs: SessionTabs = {
  exclusively: async (work) => await navigator.locks.request(NAME, work),
  announce: () => channel.postMessage("changed"),
  onAnnounce: (listener) => channel.addEventListener("message", listener),
};
