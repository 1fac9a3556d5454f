import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";

import { useMe } from "@/hooks/use-me";
import { getHomePath, isRouteAvailable } from "@/services/features";

import { NoStudents } from "./no-students";
import { openTab } from "./open-tab";

// The routes that call useActiveStudent.
const STUDENT_TABS = ["lessons", "book"];
const STUDENT_SCREENS = ["schedule", "progress", "bookings", "request"];

interface RouteGuardProps {
  route: { name: string };
  children: ReactElement;
}

/** A navigator's `screenLayout`. */
export function renderGuardedRoute({ route, children }: RouteGuardProps): ReactElement {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}

function RouteGuard({ route, children }: RouteGuardProps): ReactElement {
  const { center, students } = useMe();
  const hasNoStudents = students.length === 0;
  if (
    !isRouteAvailable(route.name, center.features) ||
    (hasNoStudents && STUDENT_SCREENS.includes(route.name))
  ) {
    return <HomeRedirect />;
  }
  return hasNoStudents && STUDENT_TABS.includes(route.name) ? <NoStudents /> : children;
}

export function HomeRedirect(): null {
  const homePath = getHomePath(useMe().center.features);
  useFocusEffect(useCallback(() => openTab(homePath), [homePath]));
  return null;
}
