import { Linking, Share } from 'react-native';

import { linking } from '../../services/linking';

const CONTENT = { title: 'Elk Creek', message: 'Elk Creek\n44.1, -103.2' };

test('openUrl opens the URL unchanged', async () => {
  await linking.openUrl('geo:44.1,-103.2?q=A%26B');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:44.1,-103.2?q=A%26B');
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linking.openUrl('tel:+16055550100')).rejects.toThrow('No Activity found');
});

test("openSettings opens the app's page in the OS settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('share uses the title as the subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await linking.share(CONTENT);

  expect(Share.share).toHaveBeenCalledWith(CONTENT, { subject: 'Elk Creek' });
});
