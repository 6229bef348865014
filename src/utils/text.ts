import { t } from 'i18next';

/** Joins the non-empty `parts` of a secondary line with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Lot B1721" or "No lot". */
export function formatLot(lot: string | null): string {
  return lot ? t('lots.named', { lot }) : t('lots.none');
}

/** Lowercases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a predicate that accepts normalized text holding every word of `search`, in any order. */
export function createSearchMatcher(search: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(search).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
