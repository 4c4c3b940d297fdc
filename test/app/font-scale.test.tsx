import { screen } from '@testing-library/react-native';

import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { renderInSite } from '../support/render';

test.each([
  ['Content', 2],
  ['Footer', 1.3],
  ['Content of a sheet in the footer', 2],
])('the text "%s" scales up to %d times', async (text, expectedScale) => {
  const footer = (
    <>
      <Text>Footer</Text>
      <Sheet isOpen title="Sheet" onClose={jest.fn()}>
        <Text>Content of a sheet in the footer</Text>
      </Sheet>
    </>
  );

  await renderInSite(
    <Screen footer={footer}>
      <Text>Content</Text>
    </Screen>,
  );

  expect(await screen.findByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
