import { skip } from "./pairing";
import { is, isAny, type Token } from "./tokens";
import { BRACKETS, DUTIES, UNIT_TERMS, type Term } from "./vocabulary";

const BETWEEN_TOPICS: Term[] = ["slash", "plus", "dash", "comma", ...BRACKETS, ...UNIT_TERMS];
const JOINERS: Term[] = ["slash", "colon", "on", "open", "plus", "dash", "ifo", "mgo"];
const ANNOUNCERS: Term[] = ["speed", "burn", "eco", "full", ...DUTIES];
const CHANGES_SUBJECT: Term[] = ["dwt", "loa", "beam", "grain", "draft", "count", "built"];

/** What the words so far say of the figures that follow them. */
export class Context {
  /** Which of "speed" and "burn" the last heading named. */
  topics: Term[] = [];
  /** The "Eco" or "Full" that heads the figures here. */
  mode: string | null = null;
  /** How many words and numbers of no meaning to us have passed since the last one with some. */
  strangers = 0;
  /** This line has named a duty, such as "laden" or "port". */
  hasDuty = false;
  /** This line has named an ECA, where MGO replaces IFO. */
  inEca = false;
  /** A word such as "boiler" has been read, and its figure is still ahead, or has passed. */
  otherUse: "ahead" | "passed" | null = null;
  /** The mode was named in the middle of this line, so it does not head the lines below. */
  private modeEndsWithLine = false;
  private hasRate = false;
  private unread = 0;

  constructor(private readonly tokens: Token[]) {}

  /** A figure here would stand right after a word that announces one. */
  get expectsRate(): boolean {
    return this.strangers === 0 && (this.hasDuty || this.topics.length > 0 || this.mode !== null);
  }

  readUpTo(end: number): void {
    for (; this.unread < end; this.unread++) this.read(this.unread);
  }

  /** Passes over numbers that turned out to be a rate. */
  acceptUpTo(end: number): void {
    this.unread = end;
    this.hasRate = true;
    this.strangers = 0;
  }

  private read(index: number): void {
    const token = this.tokens[index] as Token;
    if (is(token, "word")) return void this.strangers++;
    if (isAny(token, JOINERS)) return;
    if (is(token, "speed", "burn")) this.readTopic(token, index);
    if (is(token, "eco", "full")) this.readMode(token, index);
    if (isAny(token, DUTIES)) this.hasDuty = true;
    if (is(token, "eca")) this.inEca = true;
    if (is(token, "otherUse")) this.otherUse = "ahead";
    if (is(token, "number", "comma", "stop", "close") && this.otherUse) this.otherUse = "passed";

    if (isAny(token, ANNOUNCERS)) {
      this.strangers = 0;
      if (this.otherUse === "passed") this.otherUse = null;
    } else if (isAny(token, CHANGES_SUBJECT)) {
      this.topics = [];
      this.hasDuty = false;
      this.strangers++;
    } else if (is(token, "gear", "number")) {
      this.strangers++;
    } else if (is(token, "newline")) {
      this.otherUse = null;
      this.inEca = this.hasDuty = this.hasRate = false;
      if (this.modeEndsWithLine) this.mode = null;
    }
  }

  private readMode(token: Token, index: number): void {
    const next = this.tokens[skip(this.tokens, index + 1, 1, ["speed"])];
    // The "(eco)" of "12 kn on 22 mt (eco)" is not about what follows.
    const trails = this.hasRate && is(next, "close", "newline", "comma", "slash");
    this.mode = trails ? null : is(token, "eco") ? "Eco" : "Full";
    this.modeEndsWithLine = this.hasDuty || this.hasRate;
  }

  private readTopic(token: Token, index: number): void {
    const named = token.terms.filter((term) => term === "speed" || term === "burn");
    const before = this.tokens[skip(this.tokens, index - 1, -1, BETWEEN_TOPICS)];
    this.topics = is(before, "speed", "burn") ? [...new Set([...this.topics, ...named])] : named;
  }
}
