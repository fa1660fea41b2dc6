import type { Quote } from "./message";
import type { Report } from "./report";
import type { RequestPost, RequestStatus, RequestType } from "./request";

export const TYPE_LABELS: Record<RequestType, string> = {
  sparePart: "Spare part",
  service: "Service",
};

export const STATUS_LABELS: Record<RequestStatus, string> = {
  open: "Open",
  fulfilled: "Fulfilled",
  closed: "Closed",
};

export const CONTACT_LABELS: Record<RequestPost["contactMethod"], string> = {
  inApp: "In the app",
  email: "E-mail",
  phone: "Phone",
};

export const LOCATION_LABELS: Record<NonNullable<RequestPost["serviceLocation"]>, string> = {
  alongside: "Alongside",
  atAnchor: "At anchor",
  underWay: "Under way",
};

export const CONDITION_LABELS: Record<NonNullable<Quote["condition"]>, string> = {
  genuine: "Genuine",
  oem: "OEM",
  equivalent: "Equivalent",
  reconditioned: "Reconditioned",
};

export const REASON_LABELS: Record<Report["reason"], string> = {
  spam: "Spam or advertising",
  scam: "Scam or fraud",
  offensive: "Offensive or abusive",
  other: "Something else",
};
