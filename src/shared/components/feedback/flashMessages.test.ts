import { AccessibilityInfo } from 'react-native';

import { showMutationResult } from './flashMessages';

it.each([
  [{ data: {} }, 'Saved'],
  [{ error: { code: 'new_code' } }, 'Something went wrong on our side.'],
])('announces the result %j to the screen reader', async (result, expectedMessage) => {
  await showMutationResult(Promise.resolve(result), 'Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});
