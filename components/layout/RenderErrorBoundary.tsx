import { Component, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { ignoreFailure } from '../../services/json-storage';
import type { AppThunk } from '../../store/create-store';
import { resetQueryCache, signOut } from '../../store/session-thunks';
import { ActionButton } from '../ActionButton';
import { TriangleAlertIcon } from '../icons';
import { StatusMessage } from '../StatusMessage';
import { CenteredScreen } from './ScreenFrame';

/** Each action first clears stored data that could cause the same error on every start. */
function RenderErrorScreen({ onRestart }: { onRestart(): void }) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(state => state.session.user !== null);
  const restartAfter = (cleanup: AppThunk) => ignoreFailure(dispatch(cleanup)).then(onRestart);

  return (
    <CenteredScreen>
      <StatusMessage
        icon={TriangleAlertIcon}
        tone="danger"
        title="Something went wrong"
        message="Your answers and unsent runs are safe on this phone. Restarting downloads your lists again, so it needs a connection."
        action={{ label: 'Restart', onPress: () => restartAfter(resetQueryCache()) }}
      >
        {isSignedIn && (
          <ActionButton
            label="Sign out"
            variant="text"
            size="small"
            onPress={() => restartAfter(signOut())}
          />
        )}
      </StatusMessage>
    </CenteredScreen>
  );
}

export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
