// The browser preview applies CSS, whereas a phone runs NativeWind's compiler and runtime, which
// are off in other Jest tests. These tests run both.
import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { colorScheme } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);
const compiledStyles = cssToReactNativeRuntime(css, {
  inlineRem: 16,
  ignorePropertyWarningRegex: ['^--tw-'],
});
const rules = compiledStyles.rules ?? {};

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Returns the words of each className attribute, and of each string with several classes. */
function findClassNames(source: string): string[] {
  return [...source.matchAll(/(lassName=)?(["'])(.*?)\2/g)].flatMap(
    ([, attributeName, , text = '']) => {
      const words = text.split(' ').filter(Boolean);
      const isClassList =
        words.length > 1 && words.some((word) => word.includes('-') && word in rules);
      return attributeName || isClassList ? words : [];
    },
  );
}

beforeAll(() => injectData(compiledStyles));
beforeEach(() => colorScheme.set('light'));

it('uses no class that NativeWind drops on a phone', () => {
  const classNames = new Set(
    ['app', 'components', 'lib/theme'].flatMap(readSourceFiles).flatMap(findClassNames),
  );

  expect(classNames.size).toBeGreaterThan(100);
  expect([...classNames].filter((name) => !rules[name] || rules[name].warnings?.length)).toEqual(
    [],
  );
});

it('styles a button through its Reanimated wrapper', () => {
  render(<Button label="Save" isDisabled onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: 'rgba(15, 23, 42, 1)',
    minHeight: 48,
    borderRadius: 12,
    opacity: 0.45,
  });
});

it('selects a weight by font family alone', () => {
  render(<Text variant="heading">Loading Dock</Text>);

  expect(screen.getByText('Loading Dock')).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontWeight: undefined,
    fontSize: 16,
    lineHeight: 24,
  });
});

it('keeps tabular figures beside class styles', () => {
  render(<Text isTabular>1:42</Text>);

  expect(screen.getByText('1:42')).toHaveStyle({ fontVariant: ['tabular-nums'], fontSize: 14 });
});

it('follows a change to the dark theme', () => {
  render(<Text>Loading Dock</Text>);

  act(() => colorScheme.set('dark'));

  expect(screen.getByText('Loading Dock')).toHaveStyle({ color: 'rgba(248, 250, 252, 1)' });
});

it('tints a card with a translucent theme color', () => {
  render(
    <Card tone="danger" aria-label="New">
      <Text>2</Text>
    </Card>,
  );

  expect(screen.getByLabelText('New')).toHaveStyle({
    backgroundColor: expect.stringMatching(/^rgba\(239, 68, 68, 0\.07/),
  });
});

it('centers the text of an input', () => {
  render(<TextField label="Code" inputClassName="text-center" />);

  expect(screen.getByLabelText('Code')).toHaveProp('textAlign', 'center');
});
