import { WebView } from 'react-native-webview';

import { colors } from '@/shared/theme';

import type { WebViewProps } from '../types';

// 3-D Secure challenges load in frames with these sources. Any other scheme opens its own app.
const ORIGIN_WHITELIST = ['https://*', 'http://*', 'about:*'];

export function NativeWebView({ url, label, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url }}
      originWhitelist={ORIGIN_WHITELIST}
      nestedScrollEnabled
      style={{ backgroundColor: colors.card }}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
