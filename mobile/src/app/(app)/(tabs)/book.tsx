export default function BookRoute(): null {
  return null;
}
