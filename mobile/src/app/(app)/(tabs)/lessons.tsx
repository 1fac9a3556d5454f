export default function LessonsRoute(): null {
  return null;
}
