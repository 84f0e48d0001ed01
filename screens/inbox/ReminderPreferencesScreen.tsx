import type { NotificationPreferences } from '@sidetowel/shared';
import { useState } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { MailIcon, SmartphoneIcon } from '../../components/icons';
import { ConnectionBanner } from '../../components/layout/ConnectionBanner';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useFeedback } from '../../hooks/useFeedback';
import { useUser } from '../../hooks/useUser';
import { toApiError } from '../../services/api-error';
import { useSaveProfileMutation } from '../../store/endpoints/profile';
import { PushStatusNotice } from './PushStatusNotice';
import { KIND_APPEARANCES, listReceivedKinds } from './reminder-appearance';

type PreferenceName = keyof NotificationPreferences;

export function ReminderPreferencesScreen() {
  const user = useUser();
  const { showToast } = useFeedback();
  const [saveProfile] = useSaveProfileMutation();
  // A switch moves at once, and moves back if saving fails.
  const [changes, setChanges] = useState<Partial<NotificationPreferences>>({});

  async function savePreference(name: PreferenceName, value: boolean) {
    setChanges(current => ({ ...current, [name]: value }));
    const { error } = await saveProfile({ notificationPreferences: { [name]: value } });
    if (!error) return;
    setChanges(current => ({ ...current, [name]: undefined }));
    showToast(toApiError(error).message, 'error');
  }

  const getSwitchProps = (name: PreferenceName) => ({
    value: changes[name] ?? user.notificationPreferences[name],
    onChange: (value: boolean) => void savePreference(name, value),
  });

  return (
    <StackScreen title="Notifications">
      <ConnectionBanner />
      <ScrollContent>
        <PushStatusNotice />
        <SectionTitle title="Notify me by" />
        <RowGroup>
          <SwitchRow
            title="Push"
            subtitle="On each phone where you are signed in"
            icon={SmartphoneIcon}
            {...getSwitchProps('push')}
          />
          <SwitchRow
            title="Email"
            subtitle={user.email}
            icon={MailIcon}
            {...getSwitchProps('email')}
          />
        </RowGroup>
        <SectionTitle title="Notify me about" />
        <RowGroup>
          {listReceivedKinds(user).map(kind => (
            <SwitchRow key={kind} {...KIND_APPEARANCES[kind]} {...getSwitchProps(kind)} />
          ))}
        </RowGroup>
        <Typography variant="caption" color="steel" className="text-center">
          Every reminder still goes to your inbox, behind the bell.
        </Typography>
      </ScrollContent>
    </StackScreen>
  );
}
