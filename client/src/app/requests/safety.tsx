export { Safety as default } from "@/requests/components/Safety";
