import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { READ_ONLY_MESSAGE } from '@/lib/api/errors';
import type { ArmingException, ArmingSchedule } from '@/lib/api/types';
import { describeArmedState, formatExceptionPeriod } from '@/lib/arming/arming-text';
import {
  ALWAYS_ARMED_SLOTS,
  formatWeekdays,
  groupSlots,
  type WeeklySlot,
} from '@/lib/arming/weekly-periods';
import { formatTimeRange } from '@/lib/time/time-of-day-range';
import { createArmingExceptionSchema } from '@/lib/validation/arming-exception';

import { mockApi, mockApiError } from '../support/api-server';
import { buildSite, buildUser } from '../support/factories';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/render';

const buildSlot = (weekday: number, start: string, end: string): WeeklySlot => ({
  weekday,
  start,
  end,
});

const NIGHTS_AND_SUNDAY = [
  buildSlot(0, '00:00', '24:00'),
  ...[1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    buildSlot(weekday, '00:00', '08:00'),
    buildSlot(weekday, '18:00', '24:00'),
  ]),
];

const EXCEPTION: ArmingException = {
  id: 'exception-1',
  siteId: 'site-1',
  from: '2097-03-26',
  to: '2097-03-26',
  startTime: null,
  endTime: null,
  armed: true,
  isBusinessClosed: true,
  isOverride: false,
  isPartlySuperseded: false,
  note: 'Spring closure',
};

function buildSchedule(overrides: Partial<ArmingSchedule> = {}): ArmingSchedule {
  return {
    armed: true,
    armedChangesAt: null,
    slots: NIGHTS_AND_SUNDAY.map((slot, index) => ({
      ...slot,
      id: `slot-${index}`,
      siteId: 'site-1',
    })),
    afterHoursSlots: NIGHTS_AND_SUNDAY,
    exceptions: [EXCEPTION],
    ...overrides,
  };
}

function renderSchedule(schedule = buildSchedule(), user = buildUser()) {
  mockApi('get', '/sites/{siteId}/arming', schedule);
  return renderApp({ user, routes: [{ name: 'ArmingSchedule' }] });
}

it.each([
  [NIGHTS_AND_SUNDAY, ['Every day: 6:00 PM to 8:00 AM', 'Sunday: All day']],
  [ALWAYS_ARMED_SLOTS, ['Every day: All day']],
  [
    [buildSlot(0, '00:00', '06:00'), buildSlot(6, '22:00', '24:00')],
    ['Saturday: 10:00 PM to 6:00 AM'],
  ],
  [
    [buildSlot(1, '06:00', '24:00'), buildSlot(2, '00:00', '09:00')],
    ['Monday: 6:00 AM to 12:00 AM', 'Tuesday: 12:00 AM to 9:00 AM'],
  ],
  [
    [0, 5, 6].map((weekday) => buildSlot(weekday, '12:00', '13:00')),
    ['Fri to Sun: 12:00 PM to 1:00 PM'],
  ],
  [
    [1, 3, 4].map((weekday) => buildSlot(weekday, '12:00', '13:00')),
    ['Mon, Wed, Thu: 12:00 PM to 1:00 PM'],
  ],
])('groups slots into periods (case %#)', (slots, expected) => {
  const descriptions = groupSlots(slots).map(
    (period) => `${formatWeekdays(period.weekdays)}: ${formatTimeRange(period)}`,
  );

  expect(descriptions).toEqual(expected);
});

it.each([
  [null, 'Armed'],
  ['2027-03-16T13:00:00Z', 'Armed until 8 AM'],
  ['2027-03-18T03:00:00Z', 'Armed until Wed'],
  ['2027-03-30T13:00:00Z', 'Armed until Mar 30'],
  ['2027-03-16T06:30:00Z', 'Was armed until 1:30 AM'],
])('describes a change at %s in site time as "%s"', (armedChangesAt, expected) => {
  const now = Date.parse('2027-03-16T07:00:00Z');

  expect(describeArmedState({ armed: true, armedChangesAt }, 'America/Chicago', now).summary).toBe(
    expected,
  );
});

it.each([
  [{}, 'Mar 26'],
  [{ startTime: '18:00' }, 'Mar 26, 6:00 PM to 12:00 AM'],
  [{ to: '2098-01-02', endTime: '08:00' }, 'Mar 26 to Jan 2, 2098, 8:00 AM'],
])('formats an exception with %j as "%s"', (overrides, expected) => {
  expect(formatExceptionPeriod({ ...EXCEPTION, ...overrides }, '2097-03-16')).toBe(expected);
});

it('refetches the armed state at its scheduled change', async () => {
  await renderApp({ sites: [buildSite({ armedChangesAt: new Date().toISOString() })] });
  await screen.findByText(/armed until/);

  mockApi('get', '/sites', [buildSite({ armed: false })]);

  expect(await screen.findByText('Disarmed')).toBeOnTheScreen();
});

describe('Arming schedule', () => {
  it('disarms for the chosen duration', async () => {
    const requests = mockApi(
      'post',
      '/sites/{siteId}/arming/override',
      buildSchedule({ armed: false }),
    );
    await renderSchedule();

    await pressButton('Disarm for…');
    await pressControl('radio', /2 hours/);
    await pressButton('Disarm for 2 hours');

    await screen.findByText('Disarmed now');
    expect(requests[0]?.body).toEqual({ armed: false, durationMinutes: 120 });
  });

  it('shows a change that another owner made', async () => {
    const { emitSocketMessage } = await renderSchedule();
    await screen.findByText('Armed now');

    mockApi('get', '/sites/{siteId}/arming', buildSchedule({ armed: false }));
    await emitSocketMessage({ type: 'site:update', siteId: 'site-1' });

    expect(await screen.findByText('Disarmed now')).toBeOnTheScreen();
  });

  it('warns about an empty week', async () => {
    await renderSchedule(buildSchedule({ armed: false, slots: [] }));

    expect(await screen.findByText('The week has no armed hours')).toBeOnTheScreen();
  });

  it('acceptance check 10: offers a viewer no control', async () => {
    await renderSchedule(buildSchedule(), buildUser({ role: 'viewer' }));

    await screen.findByText('Spring closure');
    await screen.findByText(READ_ONLY_MESSAGE);
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('shows the read-only message when the server answers 403', async () => {
    mockApiError('post', '/sites/{siteId}/arming/override', 403, {
      code: 'forbidden',
      message: 'Forbidden',
    });
    await renderSchedule(buildSchedule({ armed: false }));

    await pressButton('Arm now');

    expect(await screen.findByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  });

  it('disables its controls while offline, and says why', async () => {
    const { goOffline } = await renderSchedule();
    await screen.findByRole('button', { name: 'Disarm for…' });

    await goOffline();

    expect(screen.getByRole('button', { name: 'Disarm for…' })).toBeDisabled();
    expect(screen.getByText('Editing is unavailable while you’re offline.')).toBeOnTheScreen();
  });
});

describe('the weekly editor', () => {
  it('keeps the other periods when one is edited', async () => {
    const requests = mockApi('put', '/sites/{siteId}/arming/slots', buildSchedule());
    await renderSchedule();
    await pressButton('Edit the weekly schedule');

    await pressButton(/^Sunday/);
    await pressControl('checkbox', 'Saturday');
    await pressButton('Save hours');

    await screen.findByText('Schedule saved');
    expect(requests[0]?.body).toEqual({
      slots: [
        ...[0, 1, 2, 3, 4, 5, 6].map((weekday) => buildSlot(weekday, '18:00', '08:00')),
        ...[0, 6].map((weekday) => buildSlot(weekday, '00:00', '24:00')),
      ],
    });
  });

  it('undoes a preset', async () => {
    const requests = mockApi('put', '/sites/{siteId}/arming/slots', buildSchedule({ slots: [] }));
    await renderSchedule();
    await pressButton('Edit the weekly schedule');

    await pressControl('radio', /Always armed/);
    await pressButton('Undo');

    await waitFor(() => expect(requests[1]?.body).toMatchObject({ slots: NIGHTS_AND_SUNDAY }));
  });
});

describe('the exception editor', () => {
  const EXCEPTION_PATH = '/sites/{siteId}/arming/exceptions/{exceptionId}';

  const schema = createArmingExceptionSchema('America/Chicago');
  const overnightValues = { ...EXCEPTION, isAllDay: false, startTime: '22:00', endTime: '02:00' };

  it('ends an overnight exception on the next day', () => {
    expect(schema.parse(overnightValues)).toMatchObject({ from: '2097-03-26', to: '2097-03-27' });
  });

  it('refuses an exception that has ended', () => {
    const result = schema.safeParse({ ...overnightValues, from: '2020-03-26', to: '2020-03-26' });

    expect(result.error?.issues).toMatchObject([{ path: ['endTime'] }]);
  });

  it('saves to its own site after a tap on another site’s notification', async () => {
    const requests = mockApi('put', EXCEPTION_PATH, buildSchedule());
    const { fakeServices } = await renderApp({
      sites: [buildSite(), buildSite({ id: 'site-2' })],
      routes: [{ name: 'ArmingException', params: { exception: EXCEPTION } }],
    });
    await typeText('Note (optional)', 'Easter');

    await act(async () => fakeServices.push.tapNotification({ kind: 'alerts', siteId: 'site-2' }));
    await pressButton('Keep editing');
    await pressButton('Save exception');

    await waitFor(() => expect(requests[0]?.pathParams.siteId).toBe('site-1'));
  });

  it('asks for the days', async () => {
    await renderSchedule();
    await pressButton('Add exception');

    await pressButton('Save exception');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose the days.');
  });

  it('does not close the business for a disarmed exception', async () => {
    const requests = mockApi('put', EXCEPTION_PATH, buildSchedule());
    await renderSchedule();
    await pressButton(/Spring closure/);

    await pressControl('radio', 'Disarmed');
    await pressButton('Save exception');

    await screen.findByText('Exception saved');
    expect(requests[0]?.body).toMatchObject({ armed: false, isBusinessClosed: false });
  });

  it('shows the server’s error beside its field, and keeps what was typed', async () => {
    const message = 'The end must be after the start.';
    mockApiError('put', EXCEPTION_PATH, 422, {
      code: 'validation_failed',
      message,
      fields: { endTime: message },
    });
    await renderSchedule();
    await pressButton(/Spring closure/);

    await typeText('Note (optional)', 'Easter');
    fireEvent(screen.getByRole('switch', { name: 'All day' }), 'valueChange', false);
    await pressButton('Save exception');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Easter');
  });

  it('asks before it discards a change', async () => {
    await renderSchedule();
    await pressButton(/Spring closure/);

    await pressControl('radio', 'Disarmed');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
