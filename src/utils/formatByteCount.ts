import {i18n} from '../i18n';

const BYTES_PER_UNIT = 1000;
const UNITS = ['kilobytes', 'megabytes', 'gigabytes'] as const;

/** Formats a size in decimal units, as phone settings do: "340 KB", "4.2 MB". */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / BYTES_PER_UNIT);
  let unit: (typeof UNITS)[number] = UNITS[0];
  for (const largerUnit of UNITS.slice(1)) {
    if (Math.round(value) >= BYTES_PER_UNIT) {
      value /= BYTES_PER_UNIT;
      unit = largerUnit;
    }
  }
  return i18n.t(`size.${unit}`, {ns: 'offline', value: Number(value.toFixed(value < 10 ? 1 : 0))});
}
