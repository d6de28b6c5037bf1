import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { MINUTE_MS } from '../../helpers/dates';
import { renderApp, settleApp } from '../support/renderApp';
import { renderDetail, renderReportForm } from '../support/renderDetail';
import {
  getButton,
  leaveAndReturn,
  openTab,
  press,
  queryButton,
  typeText,
  waitForDialogToClose,
} from '../support/userActions';

const PIN = 'Elk Creek Campground, Medium confidence';

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

// iOS has no back button.
const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('Android’s back button', () => {
  beforeAll(() => jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {}));

  test('closes the map’s card, and only then leaves the app', async () => {
    await renderApp();
    await press(PIN);

    await pressBackButton();
    expect(queryButton('Details')).toBeNull();
    expect(BackHandler.exitApp).not.toHaveBeenCalled();

    await pressBackButton();
    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  test('leaves a screen pushed over the card, which stays open', async () => {
    await renderDetail();

    await pressBackButton();

    expect(screen.queryByText('Why this score')).toBeNull();
    expect(getButton('Details')).toBeVisible();
  });

  test('closes a dialog, and stays on its screen', async () => {
    await renderApp();
    await openTab('Settings');
    await press('Delete my data');

    await pressBackButton();
    await waitForDialogToClose();

    expect(queryButton('Delete everything')).toBeNull();
    expect(getButton('Delete my data')).toBeVisible();
  });

  test('asks before it discards a note', async () => {
    await renderReportForm();
    await typeText('Note', 'Gate locked');

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Discard this report?' })).toBeOnTheScreen();
  });

  test('closes the question after Directions, and stays on the detail', async () => {
    await renderDetail();
    await press('Directions');
    await leaveAndReturn(() => jest.setSystemTime(Date.now() + 30 * MINUTE_MS));

    await pressBackButton();

    expect(queryButton('Didn’t go')).toBeNull();
    expect(screen.getByText('Why this score')).toBeVisible();
  });
});
