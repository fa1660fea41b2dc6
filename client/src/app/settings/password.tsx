export { PasswordScreen as default } from "@/account/components/PasswordScreen";
