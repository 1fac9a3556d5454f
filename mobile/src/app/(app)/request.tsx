export { RequestForm as default } from "@/components/requests/request-form";
