export { ImportScreen as default } from "@/fleet/import/ImportScreen";
