import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** One stop of a screen reader's swipe. */
export interface ReaderElement {
  host: ReactTestInstance;
  role: string | undefined;
  /** The label, or else the text. */
  name: string;
  value: string | undefined;
  isChecked: boolean | undefined;
  isControl: boolean;
}

function isHost(node: ReactTestInstance, typeName?: string): boolean {
  const { type } = node;
  return typeof type === 'string' && (typeName === undefined || type === typeName);
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function isHidden({ props }: ReactTestInstance): boolean {
  return Boolean(props['aria-hidden'] || props.accessibilityElementsHidden);
}

function toReaderElement(host: ReactTestInstance): ReaderElement {
  const { props } = host;
  const isInput = isHost(host, 'TextInput');
  return {
    host,
    role: isInput ? 'textbox' : (props.role ?? props.accessibilityRole),
    name: props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(host),
    value: props['aria-valuetext'] ?? props.accessibilityValue?.text,
    isChecked: props.accessibilityState?.checked,
    isControl: isInput || Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction),
  };
}

function collectElements(node: ReactTestInstance | string): ReaderElement[] {
  if (typeof node === 'string') return [];
  if (isHost(node)) {
    if (isHidden(node)) return [];
    // An accessible view is one element, whatever it contains.
    const isElement = node.props.accessible || isHost(node, 'Text') || isHost(node, 'TextInput');
    if (isElement) return [toReaderElement(node)];
  }
  return node.children.flatMap(collectElements);
}

/** Returns the elements of the top screen or dialog, in tree order, as a screen reader has them. */
export function listReaderElements(): ReaderElement[] {
  const [dialog] = screen.root.findAll((node) => node.props.accessibilityViewIsModal === true);
  return collectElements(dialog ?? screen.UNSAFE_root);
}

/** Returns each element as "role: name | value", without the parts that it lacks. */
export function listReadingOrder(): string[] {
  return listReaderElements().map(({ role, name, value, isChecked }) => {
    const state = isChecked === undefined ? value : isChecked ? 'on' : 'off';
    return [role && `${role}: `, name, state && ` | ${state}`].filter(Boolean).join('');
  });
}
