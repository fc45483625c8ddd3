import Share from 'react-native-share';
import { sharing } from '../../src/device/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe.each([
  ['shareText', 'A quote', { message: 'A quote' }],
  ['shareJsonFile', 'file:///a.json', { url: 'file:///a.json', type: 'application/json' }],
])('%s', (method, argument, expectedOptions) => {
  test('opens the share sheet', async () => {
    Share.open.mockResolvedValue({ success: true });
    await sharing[method](argument);
    expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
  });

  test('resolves when the user cancels', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });
    await expect(sharing[method](argument)).resolves.toBeUndefined();
  });

  test('rejects on a native error', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(sharing[method](argument)).rejects.toThrow('not_available');
  });
});
