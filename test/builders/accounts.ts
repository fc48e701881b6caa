import type { Me, ServerConfig } from '@/shared/api/generated';

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'viewer-id',
    displayName: 'Maya Okafor',
    photoUrl: null,
    position: 'MID',
    skill: 4,
    email: 'maya@example.com',
    role: 'player',
    authProvider: 'password',
    hasPassword: true,
    isEmailVerified: true,
    isProfileComplete: true,
    homeCity: null,
    language: null,
    deviceLocale: 'en-GB',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildServerConfig(overrides: Partial<ServerConfig> = {}): ServerConfig {
  return {
    isGoogleSignInEnabled: true,
    isMailEnabled: true,
    isPaymentsEnabled: true,
    isPhotosEnabled: true,
    isPushEnabled: true,
    contactEmail: 'support@example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    ...overrides,
  };
}
