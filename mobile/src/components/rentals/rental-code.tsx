import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Text } from "@/components/ui/text";

const QR_CODE_SIZES = { regular: 188, compact: 132 };
/** Below this, the regular size would push the code behind the footer. */
const MIN_REGULAR_WINDOW_HEIGHT = 720;

export function RentalCode({ code }: { code: string }): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <>
      {/* Scanners need dark modules and a white quiet zone in the dark scheme too. */}
      <View
        accessible
        role="img"
        aria-label={`QR code for ${code}`}
        className="rounded-input bg-white p-4"
      >
        <QRCode value={code} size={isCompact ? QR_CODE_SIZES.compact : QR_CODE_SIZES.regular} />
      </View>
      <Text selectable variant="heading" className="text-center" style={{ letterSpacing: 2 }}>
        {code}
      </Text>
    </>
  );
}
