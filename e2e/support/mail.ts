import { expect } from '@playwright/test';

import { sendRequest } from './apiClient';

type Mail = { subject: string; body: string };

/** Wait until `minimumCount` messages have reached `to`, and return the newest. */
export async function readLatestMail(to: string, minimumCount = 1): Promise<Mail> {
  const listMail = async () =>
    (await sendRequest<{ items: Mail[] }>('get', '/dev/mail', { params: { to } })).items;
  await expect.poll(async () => (await listMail()).length).toBeGreaterThanOrEqual(minimumCount);
  return (await listMail())[0]!;
}
