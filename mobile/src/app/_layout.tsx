import { useFonts } from "expo-font";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { AppProviders } from "@/components/navigation/app-providers";
import { AppStack } from "@/components/navigation/app-stack";
import { CenteredScreen } from "@/components/navigation/centered-screen";
import { ErrorState } from "@/components/ui/error-state";
import { useRefreshTriggers } from "@/hooks/use-refresh-triggers";
import { useSessionRestored } from "@/hooks/use-session";
import { fontAssets } from "@/theme/fonts";

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionRestored();
  useRefreshTriggers();

  // After a font error the app continues with the system font.
  if (!isSessionRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <AppProviders>
      <AppStack animation="fade" />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CenteredScreen>
        <ErrorState
          message="Slopeday couldn’t show this screen. Your bookings and messages are safe."
          onRetry={() => void retry()}
        />
      </CenteredScreen>
    </AppProviders>
  );
}
