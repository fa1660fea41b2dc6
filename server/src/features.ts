import { profileFeature } from "./accounts/profile";
import type { Feature } from "./context";
import { recordsFeature } from "./records/feature";
import { moderationFeature } from "./requests/moderation";
import { requestsFeature } from "./requests/routes";
import { portsFeature } from "./ports/feature";

export const FEATURES: Feature[] = [
  // Accounts
  profileFeature,

  // Private records
  recordsFeature,

  // The board
  requestsFeature,
  moderationFeature,

  // Ports
  portsFeature,
];
