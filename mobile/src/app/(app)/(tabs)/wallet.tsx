export { WalletOverview as default } from "@/components/billing/wallet-overview";
