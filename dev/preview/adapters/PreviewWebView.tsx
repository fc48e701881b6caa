import type { WebViewProps } from '@/adapters';

export function PreviewWebView({ url, label, onLoad }: WebViewProps) {
  return (
    <iframe src={url} title={label} style={{ flex: 1, width: '100%', border: 0 }} onLoad={onLoad} />
  );
}
