export { ExportScreen as default } from "@/account/components/ExportScreen";
