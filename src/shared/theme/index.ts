export { getTint } from './color';
export { fontAssets } from './fonts';
export * from './tokens';
