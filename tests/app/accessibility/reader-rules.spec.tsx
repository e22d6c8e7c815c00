import { DecorativeIcon } from '@buscue/ui';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import { findViolations } from './reader-rules';
import { listReaderElements } from './reading-order';

const onPress = () => undefined;

const BROKEN_COMPONENTS: Record<string, ReactElement> = {
  'no role': <Pressable aria-label="Save" onPress={onPress} />,
  'no label': <Pressable role="button" onPress={onPress} />,
  'no state': <Pressable role="switch" aria-label="Voice" onPress={onPress} />,
  'no value': <View accessible accessibilityRole="adjustable" aria-label="Text size" />,
  abbreviation: <Text>4 min</Text>,
  'exposed icon': <Text>Saved {'\u{F04CE}'}</Text>,
  'nested control': (
    <Pressable role="button" aria-label="Bus 720" onPress={onPress}>
      <Pressable role="button" aria-label="Save" onPress={onPress} />
    </Pressable>
  ),
};

it.each(Object.entries(BROKEN_COMPONENTS))('reports "%s"', async (rule, component) => {
  await renderAsync(component);

  expect(findViolations(listReaderElements())).toEqual([expect.stringContaining(`${rule}:`)]);
});

it('finds no element in a decorative icon', async () => {
  await renderAsync(<DecorativeIcon name="star" color="black" />);

  expect(listReaderElements()).toEqual([]);
});
