import { createLoneTab, type TabLink } from "./tabLink";

export const tabs: TabLink = createLoneTab();
