export { SignedInRedirect as default } from "@/account/components/SignedInRedirect";
