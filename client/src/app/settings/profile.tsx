export { ProfileScreen as default } from "@/account/components/ProfileScreens";
