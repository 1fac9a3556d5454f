export default function WalletRoute(): null {
  return null;
}
