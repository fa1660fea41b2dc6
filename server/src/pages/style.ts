import { Markup } from "./html";

/** The app's look, from LOOK.md. It is inline so that a page is one request on a slow link. */
export const STYLE = new Markup(`<style>
:root { color-scheme: light dark; --page: #fff; --surface: #f2f2f7; --text: #000;
  --secondary: #636366; --line: #c6c6c8; --soft: #e3efff; --accent: #0060cc; --danger: #c70014; --on-fill: #fff }
@media (prefers-color-scheme: dark) { :root { --page: #000; --surface: #1c1c1e; --text: #fff;
  --secondary: #a1a1a8; --line: #38383a; --soft: #0b2440; --accent: #409cff; --danger: #ff6961; --on-fill: #000 } }
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text);
  font: 15px/1.45 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
main { max-width: 420px; margin: 0 auto; padding: min(10vh, 88px) 16px 32px; overflow-wrap: anywhere }
main:has(article) { max-width: 680px }
.brand { display: flex; align-items: center; gap: 12px; min-height: 44px; margin-bottom: 24px;
  color: var(--text); font-size: 17px; font-weight: 600; text-decoration: none }
.brand img { width: 36px; height: 36px; border-radius: 8px }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.2 }
h2 { margin: 24px 0 4px; font-size: 17px }
p, ul { margin: 0 0 12px } ul { padding-left: 20px } li { margin-bottom: 4px }
a { color: var(--accent) }
form { margin: 20px 0 }
label { display: block; margin: 12px 0 4px; font-weight: 600 }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--line);
  border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-size: 17px }
input[aria-invalid] { border-color: var(--danger) }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px }
button, .button { display: block; width: 100%; margin-top: 20px; padding: 13px 16px; border: 0;
  border-radius: 14px; background: var(--accent); color: var(--on-fill); font: inherit;
  font-size: 17px; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
button + button { margin-top: 12px; background: var(--soft); color: var(--accent) }
button.danger { background: var(--danger) }
button:active, .button:active { opacity: .7 }
.note { margin: 4px 0 8px; color: var(--secondary); font-size: 13px }
.fault { margin: 4px 0 0; color: var(--danger) }
</style>`);
