import { Pressable } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

function MessageIcon({ type }: Pick<MessageComponentProps['message'], 'type'>) {
  if (type === 'success') return <Icon name="checkmark-circle" color="lime" />;
  if (type === 'danger') return <Icon name="alert-circle" color="errorText" />;
  return <Icon name="information-circle" color="cyan" />;
}

function MessageCard({ message }: MessageComponentProps) {
  const { top } = useSafeAreaInsets();
  return (
    // It covers the header's buttons, so a tap dismisses it.
    <Pressable
      onPress={() => hideMessage()}
      className="mx-gutter flex-row items-center gap-2.5 rounded-2xl border border-track bg-control px-4 py-3"
      style={{ marginTop: top + 8 }}
    >
      <MessageIcon type={message.type} />
      <Text role="alert" variant="small" weight="medium" className="flex-1">
        {message.message}
      </Text>
    </Pressable>
  );
}

/** Mount once, above the navigator. */
export function FlashMessageHost() {
  return <FlashMessage position="top" duration={3000} MessageComponent={MessageCard} />;
}
