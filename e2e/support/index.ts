export { expect } from '@playwright/test';

export * from './apiClient';
export * from './browser';
export * from './buttons';
export { captureScreen, captureWhenVisible } from './captureScreen';
export * from './mail';
export * from './players';
export { test } from './test';
export { translate } from './translate';
