export { expect } from '@playwright/test';

export * from './apiClient';
export * from './browser';
export { captureScreen } from './captureScreen';
export * from './mail';
export * from './players';
export { test } from './test';
export { translate } from './translate';
