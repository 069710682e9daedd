import { setImmediate } from 'node:timers/promises';

import { createFakeServices } from '@/dev/fakes/createFakeServices';

import { clearLocalData, openLocalDatabase, setDataOwner } from './localDatabase';

it('runs overlapping statements in call order', async () => {
  const services = createFakeServices('https://api.example.com');
  const database = await openLocalDatabase(services);
  const connection = await services.openDatabase();
  const { runAsync } = connection;
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(async (source, params) => {
    await setImmediate();
    return runAsync(source, params);
  });

  await Promise.all([setDataOwner(database, 'worker-1'), clearLocalData(database)]);

  expect(await database.getAllAsync('SELECT * FROM data_owner', [])).toEqual([]);
});
