export { Settings as default } from "@/settings/components/Settings";
