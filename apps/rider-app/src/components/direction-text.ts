import { formatDirection } from '@buscue/core';

/** "Northwestbound" is wider than a small screen with large text, so there it gets a hyphen. */
export function formatWrappableDirection(direction: string | null, isStacked: boolean) {
  const word = formatDirection(direction);
  return word && isStacked ? word.replace(/^(North|South)(?=east|west)/, '$1-') : word;
}
