export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return Math.abs(count) === 1 ? singular : plural;
}

/** Examples: `1 credit`, `6 credits`. Pass `plural` for an irregular noun. */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralizeNoun(count, singular, plural)}`;
}
