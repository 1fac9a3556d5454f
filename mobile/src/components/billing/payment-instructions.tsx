import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { formatMoney } from "@/lib/money";
import type { Invoice } from "@/types/api";

import { RowSection } from "./row-section";

export function PaymentInstructions({ invoice }: { invoice: Invoice }): ReactElement | null {
  const contactAction = useContactCenter();
  const { paymentDetails, dueCents, currencyExponent } = invoice;
  if (!paymentDetails) return null;

  const { iban, recipient, reference, instructions } = paymentDetails;
  const hasIban = iban !== "";
  // A banking app's fields take no spaces, currency symbol or thousands separator.
  const plainAmount = (dueCents / 10 ** currencyExponent).toFixed(currencyExponent);
  return (
    <RowSection title="How to pay">
      {hasIban && <CopyRow name="IBAN" text={iban} clipboardText={iban.replaceAll(" ", "")} />}
      {hasIban && <CopyRow name="Recipient" text={recipient} />}
      <CopyRow name="Reference" text={reference} />
      {hasIban && (
        <CopyRow name="Amount" text={formatMoney(dueCents, invoice)} clipboardText={plainAmount} />
      )}
      {instructions !== "" && (
        <Text selectable tone="muted" className="py-3.5">
          {instructions}
        </Text>
      )}
      {!hasIban && instructions === "" && (
        <Button variant="plain" size="small" className="my-1" {...contactAction} />
      )}
    </RowSection>
  );
}

interface CopyRowProps {
  name: string;
  text: string;
  clipboardText?: string;
}

function CopyRow({ name, text, clipboardText = text }: CopyRowProps): ReactElement {
  const copyText = async (): Promise<void> => {
    await setStringAsync(clipboardText);
    showToast(`${name} copied`, "success");
  };
  return (
    <ListRow
      title={text}
      subtitle={name}
      control={<Icon icon={Copy} tone="primary" />}
      label={`Copy ${name}, ${text}`}
      onPress={() => void copyText()}
    />
  );
}
