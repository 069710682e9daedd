import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFakeServices } from './createFakeServices';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

it('keeps the database across a relaunch', async () => {
  const services = createFakeServices('https://api.example.com');
  const database = await services.openDatabase();
  await database.execAsync('CREATE TABLE outbox (state TEXT)');
  await database.runAsync('INSERT INTO outbox VALUES (?)', ['arrived']);

  const reopenedDatabase = await services.openDatabase();

  expect(await reopenedDatabase.getAllAsync('SELECT * FROM outbox', [])).toEqual([
    { state: 'arrived' },
  ]);
});

it('draws the site to scale around the followed worker, above the bottom inset', () => {
  const { SiteMap } = createFakeServices('https://api.example.com');
  render(
    <SiteMap
      site={{ lat: 0, lng: 0.001 }}
      siteIcon="flash"
      workerPosition={{ lat: 0, lng: 0, headingDegrees: null }}
      cameraMode="follow"
      onPan={jest.fn()}
      insets={{ top: 0, bottom: 200 }}
      accessibilityLabel="Map"
    />,
  );

  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });

  // 0.001° of longitude is 111 m at the equator, or 74 dp at 1.5 m per dp.
  expect(StyleSheet.flatten(screen.getByTestId('map-site').props.style)).toMatchObject({
    left: expect.closeTo(200 + 74, 0),
    top: 300,
  });
});
