export { AttentionScreen as default } from "@/sync/attention/AttentionScreen";
