import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showToast } from '@/lib/stores/toast-store';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render';

/** Opens the time picker on top of the Business hours sheet. */
async function openNestedSheet() {
  await renderApp({ routes: [{ name: 'AddSite' }] });
  await pressButton(/^Friday/);
  await pressButton(/^Closes/);
  await screen.findByRole('button', { name: 'Done' });
}

test('a sheet on top of another shares its native modal', async () => {
  await openNestedSheet();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a screen reader cannot reach the lower of two sheets', async () => {
  await openNestedSheet();

  expect(screen.queryByRole('button', { name: 'Set hours' })).toBeNull();
});

test('Android’s back button closes only the top sheet', async () => {
  await openNestedSheet();

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  expect(await screen.findByRole('button', { name: 'Set hours' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('opening a sheet does not restart the timeout of a toast', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderApp({ routes: [{ name: 'AddSite' }] });
  await act(async () => showToast({ message: 'Site saved' }));
  await act(() => jest.advanceTimersByTimeAsync(3000));

  await pressButton(/^Friday/);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Site saved')).toBeNull();
});
