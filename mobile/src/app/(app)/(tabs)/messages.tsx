export default function MessagesRoute(): null {
  return null;
}
