import type { Account, Center, Student } from "@/types/api";

import type { DeviceSession } from "../authentication";
import { requireRow } from "../http";
import { createAccounts, createStudents, DEFAULT_TENANT_ID, GUARDIAN_EMAIL } from "./accounts";
import { type BillingState, createBillingState } from "./billing";
import { type BookingState, createBookingState } from "./booking";
import { createCenters } from "./centers";
import { createLessonsState, type LessonsState } from "./lessons";
import { createMessagingState, type MessagingState } from "./messaging";
import { createNotificationsState, type NotificationsState } from "./notifications";

/** Above every seeded id. */
const FIRST_GENERATED_ID = 100_000;

/** Seeded from the current time. Tests and screenshot scenes change it directly. */
export interface ServerState {
  createId: () => string;
  centers: Center[];
  accounts: Account[];
  students: Student[];
  deviceSessions: DeviceSession[];
  /** The account id of each unused authorization code. */
  authorizationCodes: Map<string, string>;
  lessons: LessonsState;
  booking: BookingState;
  billing: BillingState;
  messaging: MessagingState;
  notifications: NotificationsState;
}

export function createServerState(): ServerState {
  let nextId = FIRST_GENERATED_ID;
  return {
    createId: () => String(nextId++),
    centers: createCenters(),
    accounts: createAccounts(),
    students: createStudents(),
    deviceSessions: [],
    authorizationCodes: new Map(),
    lessons: createLessonsState(),
    booking: createBookingState(),
    billing: createBillingState(),
    messaging: createMessagingState(),
    notifications: createNotificationsState(),
  };
}

export function getCenter(state: ServerState, tenantId: string = DEFAULT_TENANT_ID): Center {
  return requireRow(state.centers.find((center) => center.tenantId === tenantId));
}

export function getAccount(
  state: ServerState,
  email: string = GUARDIAN_EMAIL,
  tenantId?: string,
): Account {
  const centerId = getCenter(state, tenantId).id;
  return requireRow(
    state.accounts.find((account) => account.email === email && account.centerId === centerId),
  );
}
