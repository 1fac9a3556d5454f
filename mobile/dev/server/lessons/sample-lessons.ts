import type { SlotOptions } from "./slots";

/** The kinds of lesson that the sample timetable and bookings are made of. */
export const sampleLessons = {
  snowGarden: {
    title: "Snow garden",
    description: "Games, first slides and the magic carpet.",
    levelCode: "green-1",
    instructorFirstName: "Lena",
    meetingPoint: "Kids’ area, yellow flag",
    capacity: 6,
  },
  wedgeTurns: {
    title: "Wedge turns",
    description: "Linked turns and speed control on green runs.",
    levelCode: "green-2",
    instructorFirstName: "Lena",
    meetingPoint: "Practice lift",
  },
  parallelTurns: { title: "Parallel turns", levelCode: "blue-2" },
  edgeControl: {
    title: "Edge control",
    description: "Side slips, traverses and clean edges on firm snow.",
    instructorFirstName: "Marta",
    meetingPoint: "Middle station, by the map",
  },
  forestRuns: {
    title: "Forest runs",
    description: "Narrow trails, rollers and choosing a line.",
    levelCode: "blue-1",
    instructorFirstName: "Marta",
  },
  shortTurns: {
    title: "Short turns",
    description: "Rhythm and pole plants on steeper red runs.",
    levelCode: "red-1",
    instructorFirstName: "Marta",
    meetingPoint: "Top station, ski school hut",
  },
  carving: {
    title: "Carving clinic",
    description: "Long turns on the edge, with video feedback.",
    levelCode: "red-1",
    meetingPoint: "Top station, ski school hut",
  },
  snowboardTaster: {
    title: "Snowboard taster",
    description: "Stance, side slips and first turns on a board.",
    discipline: "snowboard",
    levelCode: "green-1",
    instructorFirstName: "Elif",
    meetingPoint: "Snow park entrance",
    durationMinutes: 90,
  },
  privateLesson: {
    title: "Private lesson",
    description: "One hour with an instructor of your own.",
    capacity: 1,
    booked: 0,
    priceCredits: null,
    priceCents: 6800,
    durationMinutes: 60,
  },
} satisfies Record<string, SlotOptions>;
