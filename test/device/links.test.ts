import { Linking } from 'react-native';
import { links } from '../../src/device/links';

test('opens a URL even when canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await links.openUrl('tel:*4141');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:*4141');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(links.openUrl('mailto:a@b.example')).rejects.toThrow('Unable to open URL');
});

test("opens the system's settings", async () => {
  await links.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
