import { readData } from "@/services/api/api-client";
import type { Gateways } from "@/services/gateways/gateways";

import { GUARDIAN_EMAIL } from "../../dev/server/state/accounts";
import { createMemoryApp } from "../../dev/start-memory-app";
import { createDjangoGateways } from "../django/django-gateways";
import { createSignedInServices } from "../helpers/sign-in";

function createMemoryGateways(email: string) {
  const { gateways } = createMemoryApp();
  gateways.signInBrowser.setEmail(email);
  return gateways;
}

function createContractServer(name: string, createGateways: (email: string) => Gateways) {
  async function signIn({
    email = GUARDIAN_EMAIL,
    tenantId,
  }: { email?: string; tenantId?: string } = {}) {
    const services = await createSignedInServices(createGateways(email), tenantId);
    const me = await readData(services.api.GET("/me"));
    const getStudentId = (firstName: string) =>
      me.students.find((student) => student.firstName === firstName)?.id ?? "";
    return { ...services, me, getStudentId };
  }
  return { name, createGateways, signIn };
}

/**
 * For `describe.each(SERVERS)("$name", ({ signIn }) => ...)`. Each in-memory sign-in has a new
 * server; Django keeps its data for the whole run, so a test undoes what it books.
 */
export const SERVERS = [
  createContractServer("in-memory server", createMemoryGateways),
  createContractServer("Django", createDjangoGateways),
];
