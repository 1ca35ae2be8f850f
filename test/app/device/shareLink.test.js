import Share from 'react-native-share';
import { shareLink } from '../../../app/device/shareLink.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('the share sheet gets the link, and cancelling is not a failure', async () => {
  await shareLink({ title: 'Fryer', url: 'https://shop.example/p/1' });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://shop.example/p/1', failOnCancel: false }),
  );
});
