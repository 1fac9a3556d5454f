import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { DetailScreen } from "@/components/ui/detail-screen";
import { useAppearance } from "@/hooks/use-appearance";
import type { ThemePreference } from "@/theme/palette";

import { AppearanceOption } from "./appearance-option";
import { Footnote } from "./footnote";

const PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

export function Appearance(): ReactElement {
  const { preference, setPreference } = useAppearance();
  return (
    <DetailScreen title="Appearance">
      <Card role="radiogroup" aria-label="Appearance" className="flex-row gap-3">
        {PREFERENCES.map((option) => (
          <AppearanceOption
            key={option}
            preference={option}
            selected={option === preference}
            onPress={() => setPreference(option)}
          />
        ))}
      </Card>
      <Footnote>
        System follows your phone’s setting. Light is the easiest to read in bright sun.
      </Footnote>
    </DetailScreen>
  );
}
