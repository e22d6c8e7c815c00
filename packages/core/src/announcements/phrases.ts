/** Returns "1 stop" or "3 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present, ending each but the last with a full stop. */
export function joinSentences(...parts: (string | null | false)[]): string {
  const sentences = parts.filter((part): part is string => Boolean(part));
  return sentences
    .map((sentence, index) =>
      index === sentences.length - 1 || /[.!?]$/.test(sentence) ? sentence : `${sentence}.`,
    )
    .join(' ');
}

/** Returns the time of day in the phone's locale. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
