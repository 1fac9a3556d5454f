import { type ReactElement, useState } from "react";

import { PagedList } from "@/components/query/paged-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { useRequests } from "@/hooks/use-requests";
import type { LessonRequest, Student } from "@/types/api";

import { RequestCard } from "./request-card";
import { useRequestAction } from "./use-request-action";
import { WithdrawSheet } from "./withdraw-sheet";

interface RequestListProps {
  student: Student;
  /** The list is the Book tab when the center takes requests but no bookings. */
  screenType: "tab" | "detail";
}

export function RequestList({ student, screenType }: RequestListProps): ReactElement {
  const query = useRequests(student.id);
  const requestAction = useRequestAction();
  const [requestToWithdraw, setRequestToWithdraw] = useState<LessonRequest | null>(null);
  const requests = query.data ?? [];
  const isTab = screenType === "tab";
  const header = (
    <>
      {isTab && requestAction && <Button {...requestAction} />}
      <SectionLabel
        title={`${student.firstName}’s requests`}
        action={isTab ? undefined : requestAction}
      />
    </>
  );

  return (
    <>
      <PagedList
        screenType={screenType}
        query={query}
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item: request }) => (
          <RequestCard request={request} onWithdraw={() => setRequestToWithdraw(request)} />
        )}
        ListHeaderComponent={requests.length > 0 ? header : null}
        skeleton={<ListSkeleton rowCount={3} />}
        empty={
          <EmptyState
            title="No requests yet"
            message={`Tell the center which days suit ${student.firstName} and they will look for a place.`}
            action={requestAction}
          />
        }
      />
      {requestToWithdraw && (
        <WithdrawSheet request={requestToWithdraw} onClosed={() => setRequestToWithdraw(null)} />
      )}
    </>
  );
}
