import { profileFeature } from "./accounts/profile";
import type { Feature } from "./context";

export const FEATURES: Feature[] = [
  // Accounts
  profileFeature,

  // Private records

  // The board

  // Ports
];
