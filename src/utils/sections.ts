export const SECTIONS = ['listening', 'reading', 'speaking', 'writing', 'verbal', 'quant'] as const;

export type Section = (typeof SECTIONS)[number];

export function isSection(value: string | null | undefined): value is Section {
  return SECTIONS.some(section => section === value);
}
