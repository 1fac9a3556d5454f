import type { Center, Feature, Level } from "@/types/api";

import { logoUrls } from "./logos";

export const ALL_FEATURES: Feature[] = [
  "lessons",
  "booking",
  "requests",
  "punchcards",
  "invoices",
  "chat",
  "wallet",
];

export const centerIds = { alpenhorn: "1", cedarRidge: "2", polderpiste: "3", yukimori: "4" };

export const LEVELS: Level[] = [
  { code: "green-1", name: "Green 1", description: "First slides and stopping in a wedge." },
  { code: "green-2", name: "Green 2", description: "Linked wedge turns on gentle slopes." },
  { code: "blue-1", name: "Blue 1", description: "From wedge to parallel on easy blue runs." },
  { code: "blue-2", name: "Blue 2", description: "Parallel turns on every blue run." },
  { code: "red-1", name: "Red 1", description: "Short turns and pole plants on red runs." },
  { code: "red-2", name: "Red 2", description: "Carving, and first turns off the piste." },
  { code: "black-1", name: "Black 1", description: "Steep runs, moguls and deep snow." },
];

export function getLevelName(levelCode: string): string {
  return LEVELS.find(({ code }) => code === levelCode)?.name ?? levelCode;
}

/** Each center keeps its winter UTC offset all year. */
export function createCenters(): Center[] {
  return [
    {
      id: centerIds.alpenhorn,
      tenantId: "alpenhorn",
      name: "Alpenhorn Ski School",
      town: "Sölden",
      logoUrl: null,
      brandColor: "#0f4c81",
      features: [...ALL_FEATURES],
      cancelWindowHours: 24,
      timezone: "Europe/Vienna",
      utcOffsetMinutes: 60,
      currency: "EUR",
      currencyExponent: 2,
      phone: "+43 5254 555 0100",
      email: "office@alpenhorn.example",
      address: "Dorfstraße 12\n6450 Sölden",
    },
    {
      id: centerIds.cedarRidge,
      tenantId: "cedar-ridge",
      name: "Cedar Ridge Snowsports",
      town: "Bozeman",
      logoUrl: logoUrls.tree,
      brandColor: "#166534",
      features: [...ALL_FEATURES],
      cancelWindowHours: 48,
      timezone: "America/Denver",
      utcOffsetMinutes: -420,
      currency: "USD",
      currencyExponent: 2,
      phone: "+1 406 555 0142",
      email: "desk@cedar-ridge.example",
      address: "400 Canyon Road\nBozeman, MT 59715",
    },
    {
      id: centerIds.polderpiste,
      tenantId: "polderpiste",
      name: "Polderpiste",
      town: "Haarlem",
      logoUrl: logoUrls.snowflake,
      brandColor: "#6d28d9",
      features: ALL_FEATURES.filter((feature) => feature !== "invoices"),
      cancelWindowHours: 12,
      timezone: "Europe/Amsterdam",
      utcOffsetMinutes: 60,
      currency: "EUR",
      currencyExponent: 2,
      phone: "+31 23 555 0177",
      email: "balie@polderpiste.example",
      address: "Sneeuwlaan 8\n2031 Haarlem",
    },
    {
      id: centerIds.yukimori,
      tenantId: "yukimori",
      name: "Yukimori Snow Academy",
      town: "Niseko",
      logoUrl: logoUrls.sunrise,
      brandColor: "#be123c",
      features: [...ALL_FEATURES],
      cancelWindowHours: 24,
      timezone: "Asia/Tokyo",
      utcOffsetMinutes: 540,
      currency: "JPY",
      currencyExponent: 0,
      phone: "+81 136 55 0190",
      email: "info@yukimori.example",
      address: "3-1 Yamada\nNiseko, Hokkaido",
    },
  ];
}
