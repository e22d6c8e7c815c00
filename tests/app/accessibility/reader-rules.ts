import type { ReaderElement } from './reading-order';

const CONTROL_ROLES = ['button', 'switch', 'checkbox', 'adjustable', 'textbox'];
const ABBREVIATION = /(?<![\p{L}’'])(min|m|km|St|Ave?|Rd|Jr)(?!\p{L})|[·×&]/u;
const ICON_GLYPH = /\p{Co}/u;

function isToggle({ role }: ReaderElement): boolean {
  return role === 'switch' || role === 'checkbox';
}

/** Each rule returns true for an element that breaks it. */
const RULES = {
  'no role': ({ isControl, role }) => isControl && !CONTROL_ROLES.includes(role ?? ''),
  'no label': ({ name }) => !/[\p{L}\p{N}]/u.test(name),
  'no state': (element) => isToggle(element) && element.isChecked === undefined,
  'no value': ({ role, value }) => role === 'adjustable' && !value,
  abbreviation: ({ name, value = '' }) => ABBREVIATION.test(`${name} ${value}`),
  'exposed icon': ({ name }) => ICON_GLYPH.test(name),
  'nested control': ({ host, role }) =>
    role !== 'adjustable' &&
    host.findAll((node) => node !== host && typeof node.type === 'string' && node.props.onClick)
      .length > 0,
} satisfies Record<string, (element: ReaderElement) => boolean>;

/** Returns "rule: name" for each rule that an element breaks. */
export function findViolations(elements: ReaderElement[]): string[] {
  return elements.flatMap((element) =>
    Object.entries(RULES)
      .filter(([, isBroken]) => isBroken(element))
      .map(([rule]) => `${rule}: ${element.name}`),
  );
}
