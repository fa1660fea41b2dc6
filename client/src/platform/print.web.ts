import type { Printer } from "./printTypes";

/** Some browsers read the frame long after `print` returns, so it stays until the next export. */
let frame: HTMLIFrameElement | undefined;

async function loadInFrame(html: string, title: string): Promise<Window> {
  frame?.remove();
  const next = (frame = document.createElement("iframe"));
  next.title = title;
  next.tabIndex = -1;
  next.setAttribute("aria-hidden", "true");
  next.style.cssText = "position:fixed;width:0;height:0;border:0";
  next.srcdoc = html;
  await new Promise((loaded) => {
    next.addEventListener("load", loaded, { once: true });
    document.body.append(next);
  });
  if (!next.contentWindow) throw new Error("The browser did not open the document.");
  return next.contentWindow;
}

export const printer: Printer = {
  paginatesTables: !navigator.vendor?.startsWith("Apple"),

  async exportPdf({ name, html }) {
    const page = await loadInFrame(html, name);
    // Chromium names a saved PDF after the tab, not the frame.
    const tabTitle = document.title;
    document.title = name;
    try {
      page.print();
    } finally {
      document.title = tabTitle;
    }
  },
};
