import { describe, expect, it } from 'vitest';

import { requireSuccess, type ApiClient } from '../support/apiClient.js';
import { createWorker } from '../support/factories.js';

const DATE = '2027-01-15';
const DATE_PATH = `/api/availability/dates/${DATE}`;
const MORNING = buildRange(8, 12);
const AFTERNOON = buildRange(13, 17);

function buildRange(startHour: number, endHour: number) {
  return { startMin: startHour * 60, endMin: endHour * 60 };
}

function getAvailability(client: ApiClient) {
  return requireSuccess(client.get('/api/availability'));
}

function putWeek(client: ApiClient, weekdays: object[]) {
  return client.put('/api/availability/weekdays', { weekdays });
}

function putMonday(client: ApiClient, ranges: object[]) {
  return putWeek(client, [{ weekday: 1, ranges }]);
}

describe('weekly hours', () => {
  it('has no hours for a new worker', async () => {
    const { client } = await createWorker();

    expect(await getAvailability(client)).toEqual({ weekdays: [], dates: [] });
  });

  it('returns the saved weekdays and ranges in ascending order', async () => {
    const { client } = await createWorker();

    await putWeek(client, [
      { weekday: 6, ranges: [AFTERNOON, MORNING] },
      { weekday: 0, ranges: [{ startMin: 0, endMin: 1439 }] },
    ]);

    expect((await getAvailability(client)).weekdays).toEqual([
      { weekday: 0, ranges: [{ startMin: 0, endMin: 1439 }] },
      { weekday: 6, ranges: [MORNING, AFTERNOON] },
    ]);
  });

  it('clears a weekday that the update omits', async () => {
    const { client } = await createWorker();
    await putMonday(client, [MORNING]);

    const response = await putWeek(client, []);

    expect(response.body.weekdays).toEqual([]);
  });

  it("keeps another worker's hours", async () => {
    const { client } = await createWorker();
    await putMonday(client, [MORNING]);

    await putMonday((await createWorker()).client, [AFTERNOON]);

    expect((await getAvailability(client)).weekdays).toEqual([{ weekday: 1, ranges: [MORNING] }]);
  });

  it.each([
    ['overlapping', [buildRange(8, 13), buildRange(12, 17)]],
    ['touching', [buildRange(8, 12), buildRange(12, 17)]],
    ['nested', [buildRange(8, 17), buildRange(9, 10)]],
  ])('merges %s ranges', async (_description, ranges) => {
    const { client } = await createWorker();

    const response = await putMonday(client, ranges);

    expect(response.body.weekdays).toEqual([{ weekday: 1, ranges: [buildRange(8, 17)] }]);
  });

  it('accepts five ranges that merge into four', async () => {
    const { client } = await createWorker();
    const ranges = [1, 3, 5, 7, 8].map((hour) => buildRange(hour, hour + 1));

    const response = await putMonday(client, ranges);

    expect(response.body.weekdays[0].ranges).toHaveLength(4);
  });

  it('rejects five separate ranges', async () => {
    const { client } = await createWorker();
    const ranges = [1, 3, 5, 7, 9].map((hour) => buildRange(hour, hour + 1));

    const response = await putMonday(client, ranges);

    expect(response.body.errors).toEqual([
      { path: 'weekdays.0.ranges', message: expect.stringContaining('at most 4') },
    ]);
  });

  it('rejects 18:00 to 09:00 and says how to enter a night shift', async () => {
    const { client } = await createWorker();

    const response = await putMonday(client, [buildRange(18, 9)]);

    expect(response.body.errors).toEqual([
      {
        path: 'weekdays.0.ranges.0.endMin',
        message: expect.stringMatching(/night shift.*next day/),
      },
    ]);
  });

  it.each([
    { startMin: 600, endMin: 600 },
    { startMin: -1, endMin: 600 },
    { startMin: 600, endMin: 1440 },
    { startMin: 0.5, endMin: 600 },
  ])('rejects the range $startMin to $endMin', async (range) => {
    const { client } = await createWorker();

    const response = await putMonday(client, [range]);

    expect(response.body.code).toBe('validation_failed');
  });

  it.each([[[7]], [[-1]], [[1, 1]]])('rejects the weekdays %j', async (weekdays) => {
    const { client } = await createWorker();

    const response = await putWeek(
      client,
      weekdays.map((weekday) => ({ weekday, ranges: [MORNING] })),
    );

    expect(response.body.code).toBe('validation_failed');
  });

  it('saves nothing when one weekday is invalid', async () => {
    const { client } = await createWorker();
    await putMonday(client, [MORNING]);

    await putWeek(client, [
      { weekday: 1, ranges: [AFTERNOON] },
      { weekday: 2, ranges: [buildRange(18, 9)] },
    ]);

    expect((await getAvailability(client)).weekdays).toEqual([{ weekday: 1, ranges: [MORNING] }]);
  });

  it('stores the slots once under concurrent updates', async () => {
    const { client } = await createWorker();

    await Promise.all(Array.from({ length: 10 }, () => putMonday(client, [MORNING])));

    expect((await getAvailability(client)).weekdays).toEqual([{ weekday: 1, ranges: [MORNING] }]);
  });
});

describe('date overrides', () => {
  it('returns the override with its ranges merged', async () => {
    const { client } = await createWorker();

    const response = await client.put(DATE_PATH, {
      ranges: [buildRange(10, 14), buildRange(8, 12)],
    });

    expect(response.body).toEqual({ date: DATE, ranges: [buildRange(8, 14)] });
  });

  it("replaces the date's earlier override", async () => {
    const { client } = await createWorker();
    await client.put(DATE_PATH, { ranges: [MORNING] });

    await client.put(DATE_PATH, { ranges: [AFTERNOON] });

    expect((await getAvailability(client)).dates).toEqual([{ date: DATE, ranges: [AFTERNOON] }]);
  });

  it('stores a day off as an override without ranges', async () => {
    const { client } = await createWorker();

    await client.put(DATE_PATH, { ranges: [] });

    expect((await getAvailability(client)).dates).toEqual([{ date: DATE, ranges: [] }]);
  });

  it('keeps overrides when the week is replaced', async () => {
    const { client } = await createWorker();
    await client.put(DATE_PATH, { ranges: [MORNING] });

    const response = await putMonday(client, [AFTERNOON]);

    expect(response.body.dates).toEqual([{ date: DATE, ranges: [MORNING] }]);
  });

  it('deletes the override of the given date only', async () => {
    const { client } = await createWorker();
    await client.put(DATE_PATH, { ranges: [MORNING] });
    await client.put('/api/availability/dates/2027-01-16', { ranges: [] });

    await client.delete(DATE_PATH);

    expect((await getAvailability(client)).dates).toEqual([{ date: '2027-01-16', ranges: [] }]);
  });

  it('accepts the deletion of a date without an override', async () => {
    const { client } = await createWorker();

    const response = await client.delete(DATE_PATH);

    expect(response.status).toBe(204);
  });

  it.each(['2027-02-29', '0000-01-01', 'tomorrow'])('rejects the date %s', async (date) => {
    const { client } = await createWorker();

    const response = await client.put(`/api/availability/dates/${date}`, { ranges: [] });

    expect(response.body.code).toBe('validation_failed');
  });

  it('stores the slots once under concurrent updates', async () => {
    const { client } = await createWorker();

    await Promise.all(
      Array.from({ length: 10 }, () => client.put(DATE_PATH, { ranges: [MORNING] })),
    );

    expect((await getAvailability(client)).dates).toEqual([{ date: DATE, ranges: [MORNING] }]);
  });
});
