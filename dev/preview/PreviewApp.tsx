import { View } from 'react-native';

import { App } from '@/App';

import { previewAdapters } from './adapters';

export function PreviewApp() {
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: 'black' }}>
      <View style={{ flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' }}>
        <App adapters={previewAdapters} />
      </View>
    </View>
  );
}
