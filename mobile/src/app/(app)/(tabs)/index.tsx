export { HomeRedirect as default } from "@/components/navigation/route-guard";
