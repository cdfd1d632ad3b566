import { Share } from 'react-native';
import { createLinks } from './links.js';

const links = createLinks({ functionsUrl: 'https://functions.porchlight.test' });

test('bases links on the function openAppLink', () => {
  expect(links.appLinkUrl).toBe('https://functions.porchlight.test/openAppLink');
});

test('passes the text as message, the only content field that Android shares', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await links.shareText('Join us');
  expect(shareSpy.mock.calls).toEqual([[{ message: 'Join us' }]]);
});
