export { PasteScreen as default } from "@/fleet/paste/PasteDescription";
