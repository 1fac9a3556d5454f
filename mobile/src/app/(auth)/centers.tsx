export { CenterPicker as default } from "@/components/auth/center-picker";
