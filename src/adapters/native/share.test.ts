import { Share } from 'react-native';

import { share } from './share';

it('puts the link in the message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share.shareText({ message: 'Sunday 5s', url: 'https://floodlit.example/games/1' });

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Sunday 5s\nhttps://floodlit.example/games/1' });
});
