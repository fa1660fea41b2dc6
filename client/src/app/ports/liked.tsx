export { LikedPorts as default } from "@/ports/components/LikedPorts";
