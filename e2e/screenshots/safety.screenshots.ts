import { captureScreen, expect, getSeededPlayer, signIn, test, translate } from '../support';
import { createChatWithMessage } from '../support/safety';

test('reporting and blocking', async ({ page }) => {
  const { timeslotId, reader, sender, text } = await createChatWithMessage();
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: translate(key, { name: sender.user.displayName }) })
      .first()
      .click();
  await signIn(page, reader, `/games/${timeslotId}/chat`);
  await page.getByRole('button', { name: text }).click();
  await captureScreen(page, 'safety-menu');

  await pressButton('safety:report.message');
  await page.getByRole('radio', { name: translate('safety:reasons.spam') }).click();
  await captureScreen(page, 'safety-report');

  await pressButton('safety:report.send');
  await expect(page.getByText(translate('safety:report.sentTitle'))).toBeVisible();
  await captureScreen(page, 'safety-report-sent');

  await pressButton('safety:block.action');
  await captureScreen(page, 'safety-block');

  await pressButton('safety:block.confirm');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/account/blocked');
  await expect(page.getByText(sender.user.displayName)).toBeVisible();
  await captureScreen(page, 'blocked-players');

  await pressButton('safety:blocked.lift');
  await expect(page.getByText(translate('safety:blocked.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'blocked-players-empty');
});

test('safety queue', async ({ page }) => {
  const suspendButton = page
    .getByRole('button', { name: translate('safety:decision.suspend.action'), exact: true })
    .first();
  await signIn(page, await getSeededPlayer('moderator'), '/moderation');
  await page.getByRole('tab', { name: translate('moderation:tabs.safety') }).click();
  await expect(suspendButton).toBeVisible();
  await captureScreen(page, 'moderation-safety');

  await suspendButton.click();
  await captureScreen(page, 'moderation-safety-suspend');

  await page.goto('/moderation/suspended');
  await expect(page.getByText('Cheap Boots Outlet')).toBeVisible();
  await captureScreen(page, 'moderation-suspended');
});
