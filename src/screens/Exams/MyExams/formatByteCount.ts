import i18next from 'i18next';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** "412 kB" or "1.3 MB". */
export function formatByteCount(byteCount: number): string {
  const t = i18next.getFixedT(null, 'exams', 'download');
  return byteCount < BYTES_PER_MEGABYTE
    ? t('kilobytes', { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
    : t('megabytes', { value: (byteCount / BYTES_PER_MEGABYTE).toFixed(1) });
}
