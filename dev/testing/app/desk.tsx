import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// The testing library sends events only to its latest tree, so all phones lie in one.
const screens = new Map<string, ReactNode>();
let desk: RenderResult | undefined;

/** Shows `content` on the named phone, and gives the element that holds it. */
export function showOnPhone(name: string, content: ReactNode): RenderResult['root'] {
  screens.set(name, content);
  const tree = (
    <View>
      {Array.from(screens, ([key, screen]) => (
        <View key={key} testID={key}>
          {screen}
        </View>
      ))}
    </View>
  );
  if (desk) desk.rerender(tree);
  else desk = render(tree);
  return desk.getByTestId(name);
}
