import type { ReactElement } from "react";

import { PermissionNotice } from "@/components/notifications/permission-notice";
import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { InlineNotice } from "@/components/ui/inline-notice";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { SwitchRow } from "@/components/ui/switch-row";
import { showToast } from "@/components/ui/toast";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useMe } from "@/hooks/use-me";
import { useNotifyPrefs, useUpdateNotifyPrefs } from "@/hooks/use-notify-prefs";
import { formatError } from "@/services/api/error-message";
import type { NotifyPrefs } from "@/types/api";

import { Footnote } from "./footnote";
import { useNotificationCategories } from "./use-notification-categories";

export function NotificationSettings(): ReactElement {
  const query = useNotifyPrefs();
  return (
    <DataScreen title="Notifications">
      <PermissionNotice />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(prefs) => <CategorySwitches savedPrefs={prefs} />}
      </QueryState>
    </DataScreen>
  );
}

function CategorySwitches({ savedPrefs }: { savedPrefs: NotifyPrefs }): ReactElement {
  const { account } = useMe();
  const categories = useNotificationCategories();
  const disabledReason = useWriteDisabledReason("change these settings");
  const update = useUpdateNotifyPrefs((error) =>
    showToast(`Not saved. ${formatError(error)}`, "danger"),
  );
  const prefs = update.isPending ? update.variables : savedPrefs;

  return (
    <>
      <SectionLabel title="Notify me about" />
      <Card variant="rows">
        {categories.map(({ category, title, description, icon, tone }) => (
          <SwitchRow
            key={category}
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            value={prefs[category]}
            disabled={disabledReason !== undefined}
            onChange={(isEnabled) => update.mutate({ ...prefs, [category]: isEnabled })}
          />
        ))}
      </Card>
      {disabledReason ? (
        <InlineNotice tone="neutral" message={disabledReason} className="mt-3" />
      ) : null}
      <Footnote>
        {`If the center moves or cancels a lesson, you always get an e-mail at ${account.email}.`}
      </Footnote>
    </>
  );
}
