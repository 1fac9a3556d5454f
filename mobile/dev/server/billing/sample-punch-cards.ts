import type { CreditTransactionKind } from "@/types/api";

import { formatSampleDate, getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";
import type { PunchCardRow } from "../state/billing";

export const punchCardIds = {
  anna: "1",
  mia: "2",
  theo: "3",
  annaExpired: "4",
  miaEmpty: "5",
  cedarRidge: "6",
  polderpiste: "7",
  yukimori: "8",
};

type Entry = [kind: CreditTransactionKind, title: string, dayOffset: number];

const ANNA_HISTORY: Entry[] = [
  ["charge", "Carving clinic", -1],
  ["charge", "Short turns", -4],
  ["charge", "Short turns", -11],
];
const MIA_HISTORY: Entry[] = [
  ["charge", "Edge control", -1],
  ["charge", "Parallel turns", -3],
  ["adjustment", "Lift closed by wind", -5],
  ["charge", "Forest runs", -9],
  ["refund", "Edge control", -12],
  ["charge", "Edge control", -12],
  ["charge", "Parallel turns", -16],
];
const THEO_HISTORY: Entry[] = [
  ["charge", "Snow garden", -2],
  ["charge", "Snow garden", -9],
];

export function createSamplePunchCards(): PunchCardRow[] {
  const seasonCard = { name: "10-lesson card", total: 10, expiresOn: getSampleDate(79) };
  return [
    createCard(
      {
        id: punchCardIds.annaExpired,
        studentId: studentIds.anna,
        name: "Autumn glacier card",
        total: 3,
        expiresOn: getSampleDate(-39),
      },
      [["charge", "Carving clinic", -60]],
    ),
    createCard(
      {
        id: punchCardIds.miaEmpty,
        studentId: studentIds.mia,
        name: "Taster voucher",
        total: 1,
        expiresOn: null,
      },
      [["charge", "Forest runs", -30]],
    ),
    createCard({ ...seasonCard, id: punchCardIds.anna, studentId: studentIds.anna }, ANNA_HISTORY),
    createCard({ ...seasonCard, id: punchCardIds.mia, studentId: studentIds.mia }, MIA_HISTORY),
    createCard(
      {
        id: punchCardIds.theo,
        studentId: studentIds.theo,
        name: "5-lesson card",
        total: 5,
        expiresOn: getSampleDate(9),
      },
      THEO_HISTORY,
    ),
    ...(["cedarRidge", "polderpiste", "yukimori"] as const).map((key) =>
      createCard(
        { ...seasonCard, id: punchCardIds[key], studentId: studentIds[key] },
        ANNA_HISTORY,
      ),
    ),
  ];
}

function createCard(
  card: Omit<PunchCardRow, "used" | "transactions">,
  history: Entry[],
): PunchCardRow {
  const transactions = history.map(([kind, title, dayOffset], index) => {
    const lessonDate = formatSampleDate(dayOffset + 4);
    return {
      id: `${card.id}0${index}`,
      kind,
      creditsDelta: kind === "charge" ? -1 : 1,
      description: kind === "adjustment" ? title : `${title} · ${lessonDate}, 10:00`,
      createdAt: `${getSampleDate(dayOffset)}T18:20:00+01:00`,
    };
  });
  const used = transactions.reduce((sum, { creditsDelta }) => sum - creditsDelta, 0);
  return { ...card, used, transactions };
}
