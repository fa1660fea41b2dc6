export { Home as default } from "@/home/components/Home";
