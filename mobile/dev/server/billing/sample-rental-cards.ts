import { getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";
import type { RentalCardRow } from "../state/billing";

export const rentalCardIds = {
  mia: "1",
  annaUpcoming: "2",
  annaReturned: "3",
  theoExpired: "4",
  polderpiste: "5",
};

/** In the order of `GET /rental-cards`: ended rentals last. */
export function createSampleRentalCards(): RentalCardRow[] {
  return [
    {
      id: rentalCardIds.mia,
      studentId: studentIds.mia,
      item: "Junior skis and boots",
      code: "AH-4471-0932",
      ...createPeriod(-3, 79),
    },
    {
      id: rentalCardIds.polderpiste,
      studentId: studentIds.polderpiste,
      item: "Skis and helmet",
      code: "PP-2210-0048",
      ...createPeriod(-7, 30),
    },
    {
      id: rentalCardIds.annaUpcoming,
      studentId: studentIds.anna,
      item: "Touring skis and skins",
      code: "AH-4471-1017",
      ...createPeriod(8, 9),
    },
    {
      id: rentalCardIds.annaReturned,
      studentId: studentIds.anna,
      item: "Slalom test skis",
      code: "AH-4471-0655",
      ...createPeriod(-20, -18),
      returnedOn: getSampleDate(-18),
    },
    {
      id: rentalCardIds.theoExpired,
      studentId: studentIds.theo,
      item: "Kids’ helmet",
      code: "AH-4471-0810",
      ...createPeriod(-12, -5),
    },
  ].map((card) => ({ returnedOn: null, walletSaved: false, ...card }));
}

function createPeriod(
  firstDayOffset: number,
  lastDayOffset: number,
): Pick<RentalCardRow, "validFrom" | "validTo"> {
  return { validFrom: getSampleDate(firstDayOffset), validTo: getSampleDate(lastDayOffset) };
}
