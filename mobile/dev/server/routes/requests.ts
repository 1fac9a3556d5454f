import { getToday } from "@/lib/datetime";
import { countCharacters } from "@/lib/text";
import type { LessonRequest, LessonRequestInput } from "@/types/api";

import { runIdempotently } from "../booking/idempotency";
import { getPage, HttpError, requireRow } from "../http";
import { getLocalNow } from "../local-time";
import { type AccountContext, defineRoute, type Route } from "../route";

const MAX_NOTE_LENGTH = 500;

function createRequest({
  state,
  center,
  body,
  getStudent,
}: AccountContext<LessonRequestInput>): LessonRequest {
  const { discipline, preferredDates, note = "" } = body;
  const today = getToday(center.utcOffsetMinutes);
  if (countCharacters(note) > MAX_NOTE_LENGTH || preferredDates.some((date) => date < today)) {
    throw new HttpError(400, "invalid");
  }
  const request: LessonRequest = {
    id: state.createId(),
    studentId: getStudent(body.studentId).id,
    discipline,
    preferredDates,
    note,
    state: "Pending",
    bookingId: null,
    declineReason: "",
    createdAt: getLocalNow(center),
  };
  state.booking.requests.unshift(request);
  return request;
}

function listRequests({ state, getStudent }: AccountContext): LessonRequest[] {
  const student = getStudent();
  return state.booking.requests.filter(({ studentId }) => studentId === student.id);
}

function withdrawRequest({ state, id, getStudent }: AccountContext): LessonRequest {
  const request = requireRow(state.booking.requests.find((row) => row.id === id));
  getStudent(request.studentId);
  if (["Accepted", "Declined"].includes(request.state)) throw new HttpError(409, "invalid_state");
  request.state = "Withdrawn";
  return request;
}

export const requestRoutes: Route[] = [
  defineRoute("get", "/requests", (context) => getPage(listRequests(context), context.query), {
    features: ["requests"],
  }),
  defineRoute(
    "post",
    "/requests",
    (context) => runIdempotently(context, () => createRequest(context)),
    { features: ["requests"], status: 201 },
  ),
  defineRoute("post", "/requests/{id}/withdraw", withdrawRequest, { features: ["requests"] }),
];
