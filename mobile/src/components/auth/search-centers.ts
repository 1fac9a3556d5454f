import type { Center } from "@/types/api";

/** Every word of `searchText` must occur in the name or the town, ignoring case and accents. */
export function searchCenters(centers: Center[], searchText: string): Center[] {
  const words = normalizeText(searchText).split(/\s+/);
  return centers.filter((center) => {
    const centerText = normalizeText(`${center.name} ${center.town}`);
    return words.every((word) => centerText.includes(word));
  });
}

function normalizeText(text: string): string {
  return (
    text
      .normalize("NFKD")
      // Combining accents, and punctuation that phone keyboards substitute or users omit.
      .replace(/[\u0300-\u036f]|['’.,]/g, "")
      .toLowerCase()
  );
}
