import type { ReactElement } from "react";
import { type Control, Controller } from "react-hook-form";

import { DISCIPLINE_OPTIONS } from "@/components/booking/booking-labels";
import { ChipGroup } from "@/components/ui/chip-group";
import { TextField } from "@/components/ui/text-field";
import { useToday } from "@/hooks/use-today";
import type { RequestValues } from "@/services/booking/booking-services";

import { DatesField } from "./dates-field";
import { MAX_NOTE_LENGTH, validateDates, validateNote } from "./request-rules";

export function RequestFields({ control }: { control: Control<RequestValues> }): ReactElement {
  const today = useToday();

  return (
    <>
      <Controller
        control={control}
        name="discipline"
        render={({ field }) => (
          <ChipGroup
            label="Discipline"
            options={DISCIPLINE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="preferredDates"
        rules={{ validate: (dates) => validateDates(dates, today) }}
        render={({ field, fieldState }) => (
          <DatesField
            dates={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        rules={{ validate: validateNote }}
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label="Note (optional)"
            placeholder="Time of day, private or group…"
            characterLimit={MAX_NOTE_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
    </>
  );
}
