import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { StudentSwitcher } from "@/components/navigation/student-switcher";
import { ConnectionBanner } from "@/components/query/connection-banner";
import { ErrorNotice } from "@/components/query/error-notice";
import { Button } from "@/components/ui/button";
import { DetailScreen } from "@/components/ui/detail-screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useMe } from "@/hooks/use-me";
import { useCreateRequest } from "@/hooks/use-requests";

import { DiscardGuard } from "./discard-guard";
import { RequestFields } from "./request-fields";
import { useRequestForm } from "./use-request-form";

export function RequestForm(): ReactElement {
  const student = useActiveStudent();
  const hasSeveralStudents = useMe().students.length > 1;
  const offlineReason = useWriteDisabledReason("send a request");
  const { control, handleSubmit } = useRequestForm();
  const { isDirty, defaultValues } = useFormState({ control });
  const { mutate: createRequest, isPending, isSuccess, error } = useCreateRequest();
  // A note that was restored after Sign-in is a default value, but is unsent too.
  const hasUnsentInput = !isSuccess && (isDirty || Boolean(defaultValues?.note));

  // An effect, because `DiscardGuard` must be disabled before the navigation starts.
  useEffect(() => {
    if (!isSuccess) return;
    showToast("Request sent");
    router.dismissTo({ pathname: "/bookings", params: { segment: "requests" } });
  }, [isSuccess]);

  const submitForm = handleSubmit((values) =>
    createRequest({ ...values, note: values.note.trim(), studentId: student.id }),
  );

  return (
    <DetailScreen
      title="Request a lesson"
      banner={<ConnectionBanner />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Text variant="secondary" tone="muted" className="text-center">
            If the center accepts, {student.firstName} is booked and you’re charged the lesson’s
            price.
          </Text>
          <Button
            label="Send request"
            pending={isPending}
            disabledReason={offlineReason}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <View className="gap-5">
        {hasSeveralStudents && (
          <View className="-mx-page -mb-2">
            <StudentSwitcher />
          </View>
        )}
        <RequestFields control={control} />
      </View>
      <DiscardGuard enabled={hasUnsentInput} />
    </DetailScreen>
  );
}
