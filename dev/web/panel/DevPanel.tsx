import { ROLE_LABELS, type AuthResponse } from '@sidetowel/shared';
import axios from 'axios';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { CloudOffIcon, UserIcon } from '../../../components/icons';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { API_PATHS } from '../../../services/api-paths';
import { clearQueryCache } from '../../../store/query-cache';
import { SESSION_STORAGE_KEY } from '../../../store/session-slice';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/logins';
import { browserStorage, browserTokenStorage } from '../browser-storage';
import { AIRPLANE_MODE_KEY, API_URL, isAirplaneModeOn } from '../preview-settings';
import { CaughtMessageList } from './CaughtMessageList';

async function storeDemoSession(email: string): Promise<void> {
  const { data } = await axios.post<AuthResponse>(API_URL + API_PATHS.signIn, {
    email,
    password: DEMO_PASSWORD,
  });
  await clearQueryCache(browserStorage);
  await browserTokenStorage.writeToken(data.token);
  await browserStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ user: data.user }));
}

export function DevPanel() {
  const [isAirplaneMode, setIsAirplaneMode] = useState(isAirplaneModeOn);
  const [signInState, setSignInState] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function signInAs(email: string) {
    // Unmounts the app, so that it restarts from the stored session.
    setSignInState('pending');
    await storeDemoSession(email).then(
      () => setSignInState('idle'),
      () => setSignInState('failed'),
    );
  }

  function setAirplaneMode(isOn: boolean) {
    localStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
    setIsAirplaneMode(isOn);
  }

  return (
    <View className="flex-1 flex-row items-center justify-center gap-10 bg-seam">
      <div className="phone-frame">
        {signInState !== 'pending' && (
          <iframe title="Sidetowel" src={`app.html${location.search}`} className="h-full w-full" />
        )}
      </div>
      <ScrollView className="max-h-full w-80 grow-0" contentContainerClassName="gap-3 py-page">
        <SectionTitle title="Sign in as" />
        <RowGroup>
          {DEMO_LOGINS.map(({ role, email }) => (
            <ListRow
              key={email}
              title={ROLE_LABELS[role]}
              subtitle={email}
              icon={UserIcon}
              onPress={() => signInAs(email)}
            />
          ))}
        </RowGroup>
        <Typography variant="caption">The password of each is {DEMO_PASSWORD}</Typography>
        {signInState === 'failed' && (
          <Notice tone="danger" message="That demo login did not work. See the server's output." />
        )}
        <RowGroup>
          <SwitchRow
            title="Airplane mode"
            icon={CloudOffIcon}
            value={isAirplaneMode}
            onChange={setAirplaneMode}
          />
        </RowGroup>
        <SectionTitle title="Caught messages" />
        <CaughtMessageList />
      </ScrollView>
    </View>
  );
}
