export { About as default } from "@/settings/components/About";
