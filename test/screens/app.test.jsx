import { screen } from '@testing-library/react-native';

import { getPinImage } from '../../assets/markerImages';
import { advanceTime, renderApp } from '../support/renderApp';
import { getButton, getMap, getRowTitles, press } from '../support/userActions';

const PIN = 'Elk Creek Campground, Medium confidence';

describe('tablet layout', () => {
  const renderAtWidth = (width) => renderApp({ windowSize: { width, height: 1024 } });

  test('from 768 dp, the list is beside the map and has no tab', async () => {
    await renderAtWidth(768);

    expect(getMap()).toBeVisible();
    expect(getRowTitles()).toEqual(['Elk Creek Campground']);
    expect(screen.queryByLabelText('List')).toBeNull();
  });

  test('at 767 dp, the list has its own tab', async () => {
    await renderAtWidth(767);

    expect(getRowTitles()).toEqual([]);
    expect(screen.getByLabelText('List')).toBeVisible();
  });

  test('a row selects its pin and opens the card', async () => {
    await renderAtWidth(768);

    await press(/score 50/);

    expect(getButton(PIN)).toHaveProp('image', getPinImage('medium', true));
    expect(getButton('Details')).toBeVisible();
  });
});

describe('a crash', () => {
  const error = new Error('The map failed to render.');

  async function renderCrash() {
    const MapView = () => {
      throw error;
    };
    const app = await renderApp({ views: { MapView } });
    // React logs each error that a boundary catches.
    console.error.mockClear();
    return app;
  }

  test('shows the crash screen and is reported once', async () => {
    const { phone } = await renderCrash();

    expect(screen.getByText('DumpScout hit a problem')).toBeVisible();
    expect(phone.crashReports.captureError.mock.calls).toEqual([[error]]);
  });

  test('"Restart" restarts the app', async () => {
    const { phone } = await renderCrash();

    await press('Restart');

    expect(phone.restartApp).toHaveBeenCalledTimes(1);
  });
});

// The other screen tests use reduced motion, so that they need not wait for animations.
test('with animations on, a pin leads to the detail and back', async () => {
  await renderApp({ isMotionReduced: false });
  await press(PIN);
  await press('Details');
  await advanceTime(1000);
  expect(screen.getByRole('img', { name: 'Score 50 out of 100' })).toBeOnTheScreen();

  await press('Back');
  await advanceTime(1000);

  expect(getButton(PIN)).toBeOnTheScreen();
});
