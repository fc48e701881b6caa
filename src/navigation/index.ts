export { ErrorBoundary } from './ErrorBoundary';
export { RootNavigator } from './RootNavigator';
