export { InvoiceList as default } from "@/components/billing/invoice-list";
