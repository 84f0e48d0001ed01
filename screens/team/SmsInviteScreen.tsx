import { formatPhone } from '@sidetowel/shared';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { CopyIcon, MessageSquareIcon } from '../../components/icons';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useServices } from '../../hooks/useServices';

/** Messages on iOS expects `&` where RFC 5724 has `?`. */
const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** The composer does not report whether the message was sent, so this screen never claims it. */
export function SmsInviteScreen() {
  const navigation = useAppNavigation();
  const { phone, smsText } = useRouteParams<'SmsInvite'>();
  const { device } = useServices();
  const { showToast } = useFeedback();
  const [hasComposer, setHasComposer] = useState(true);

  const openComposer = useCallback(() => {
    const url = `sms:${phone}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(smsText)}`;
    void device.links.openUrl(url).then(setHasComposer);
  }, [device, phone, smsText]);
  useEffect(openComposer, [openComposer]);

  const [copyMessage] = useAsyncAction(async () => {
    await device.copyText(smsText);
    showToast('Message copied');
  });

  return (
    <StackScreen title="Text this invite" subtitle={formatPhone(phone)}>
      <ScrollContent>
        {hasComposer ? (
          <Notice
            tone="brand"
            message="They get this invite only when you send it from your messages app."
          />
        ) : (
          <Notice
            tone="warn"
            message="This device cannot send texts. Copy the message and send it another way."
          />
        )}
        <Card>
          <Typography selectable>{smsText}</Typography>
        </Card>
        {hasComposer && (
          <ActionButton
            label="Open messages"
            variant="secondary"
            icon={MessageSquareIcon}
            onPress={openComposer}
          />
        )}
        <ActionButton
          label="Copy message"
          variant="secondary"
          icon={CopyIcon}
          onPress={copyMessage}
        />
      </ScrollContent>
      <ScreenFooter>
        <ActionButton label="Done" onPress={navigation.goBack} />
      </ScreenFooter>
    </StackScreen>
  );
}
