import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  eas: z.object({ projectId: z.string().optional() }).optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  isCrashlyticsEnabled: z.boolean().default(false),
  hasIosGoogleMapsKey: z.boolean().default(false),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** Returns the `extra` section that app.config.ts wrote at build time. */
export function getBuildConfig(): BuildConfig {
  return buildConfigSchema.parse(Constants.expoConfig?.extra ?? {});
}
