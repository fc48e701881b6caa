export * from './fakeAdapters';
export * from './renderWithProviders';
export * from './stubEndpoint';
