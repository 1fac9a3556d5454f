export default function MoreRoute(): null {
  return null;
}
