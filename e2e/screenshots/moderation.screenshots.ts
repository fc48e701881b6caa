import { captureScreen, createPlayer, getSeededPlayer, signIn, test, translate } from '../support';
import { createApprovedVenue } from '../support/venues';

test('moderation queues', async ({ page }) => {
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByText('Haggerston pitch').waitFor();
  await captureScreen(page, 'moderation-new');

  await page
    .getByRole('button', { name: translate('moderation:actions.merge') })
    .first()
    .click();
  const target = page.getByRole('dialog').getByRole('button', { name: 'Haggerston Park' });
  await target.waitFor();
  await captureScreen(page, 'moderation-merge-target');
  await target.click();
  await captureScreen(page, 'moderation-merge');
  await page.getByRole('button', { name: translate('actions.cancel') }).click();

  await page.getByRole('tab', { name: translate('moderation:tabs.reports') }).click();
  await page.getByText('Barnard Park').waitFor();
  await captureScreen(page, 'moderation-reports');

  await page.getByRole('tab', { name: translate('moderation:tabs.verify') }).click();
  await page.getByText('Westway Sports Centre').waitFor();
  await captureScreen(page, 'moderation-verify');
});

test('one venue', async ({ page }) => {
  const [moderator, player] = await Promise.all([getSeededPlayer('moderator'), createPlayer()]);
  const { id: venueId } = await createApprovedVenue(player, { name: 'Campo de San José' });
  await moderator.api.verifyVenue({ venueId, venueVerification: { managerIds: [player.id] } });
  await signIn(page, moderator, `/moderation/venues/${venueId}`);
  await page.getByText(translate('moderation:history.title')).waitFor();
  await captureScreen(page, 'moderation-venue');

  await page.getByRole('button', { name: translate('moderation:actions.reject') }).click();
  await captureScreen(page, 'moderation-reject');
  await page.getByRole('button', { name: translate('actions.cancel') }).click();

  await page.getByRole('button', { name: translate('moderation:edit.title') }).click();
  await captureScreen(page, 'moderation-edit');
});
