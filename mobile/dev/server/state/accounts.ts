import type { Account, Student } from "@/types/api";

import { centerIds, getLevelName } from "./centers";

export const GUARDIAN_EMAIL = "guardian@example.com";
export const STUDENT_EMAIL = "student@example.com";
export const INACTIVE_EMAIL = "inactive@example.com";
export const DEFAULT_TENANT_ID = "alpenhorn";

/** The first three are at Alpenhorn. The guardian also has an account at each other center. */
export const accountIds = {
  guardian: "1",
  student: "2",
  inactive: "3",
  cedarRidge: "4",
  polderpiste: "5",
  yukimori: "6",
};

export const studentIds = {
  anna: "1",
  mia: "2",
  theo: "3",
  lukas: "4",
  ingrid: "5",
  cedarRidge: "6",
  polderpiste: "7",
  yukimori: "8",
};

export function createAccounts(): Account[] {
  const guardian = {
    email: GUARDIAN_EMAIL,
    name: "Anna Berger",
    phone: "+43 660 555 0123",
    status: "active",
  } as const;
  const centerId = centerIds.alpenhorn;
  return [
    { ...guardian, id: accountIds.guardian, centerId },
    {
      id: accountIds.student,
      centerId,
      email: STUDENT_EMAIL,
      name: "Lukas Moser",
      phone: "",
      status: "active",
    },
    {
      id: accountIds.inactive,
      centerId,
      email: INACTIVE_EMAIL,
      name: "Ingrid Falk",
      phone: "",
      status: "inactive",
    },
    { ...guardian, id: accountIds.cedarRidge, centerId: centerIds.cedarRidge },
    { ...guardian, id: accountIds.polderpiste, centerId: centerIds.polderpiste },
    { ...guardian, id: accountIds.yukimori, centerId: centerIds.yukimori },
  ];
}

export function createStudents(): Student[] {
  const anna = { firstName: "Anna", birthYear: 1988, levelCode: "red-1", isSelf: true };
  return [
    { ...anna, id: studentIds.anna, accountId: accountIds.guardian },
    {
      id: studentIds.mia,
      accountId: accountIds.guardian,
      firstName: "Mia",
      birthYear: 2016,
      levelCode: "blue-2",
      isSelf: false,
    },
    {
      id: studentIds.theo,
      accountId: accountIds.guardian,
      firstName: "Theo",
      birthYear: 2020,
      levelCode: "green-1",
      isSelf: false,
    },
    {
      id: studentIds.lukas,
      accountId: accountIds.student,
      firstName: "Lukas",
      birthYear: null,
      levelCode: "blue-1",
      isSelf: true,
    },
    {
      id: studentIds.ingrid,
      accountId: accountIds.inactive,
      firstName: "Ingrid",
      birthYear: null,
      levelCode: "green-2",
      isSelf: true,
    },
    { ...anna, id: studentIds.cedarRidge, accountId: accountIds.cedarRidge },
    { ...anna, id: studentIds.polderpiste, accountId: accountIds.polderpiste },
    { ...anna, id: studentIds.yukimori, accountId: accountIds.yukimori },
  ].map((student) => ({ ...student, levelName: getLevelName(student.levelCode) }));
}
