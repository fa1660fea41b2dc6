import { createLoneTab, type TabLink } from "./tabLink";

const channel = new BroadcastChannel("maritime-toolkit");
// Web Locks exist only on HTTPS and on localhost.
const thisTabOnly = createLoneTab();

export const tabs: TabLink = {
  exclusive: async (name, task) =>
    navigator.locks ? navigator.locks.request(name, task) : thisTabOnly.exclusive(name, task),
  tell: (topic, message) => channel.postMessage({ topic, message }),
  listen(topic, hear) {
    const listener = ({ data }: MessageEvent<{ topic: string; message: unknown }>) => {
      if (data.topic === topic) hear(data.message);
    };
    channel.addEventListener("message", listener);
    return () => channel.removeEventListener("message", listener);
  },
};
