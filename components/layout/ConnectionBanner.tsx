import { formatDuration, MINUTE_MS } from '@sidetowel/shared';
import { clsx } from 'clsx';
import pluralize from 'pluralize';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useUnsentRuns } from '../../hooks/useQueuedRuns';
import { Icon } from '../Icon';
import { ChevronRightIcon, CloudAlertIcon, CloudOffIcon, RefreshCwIcon } from '../icons';
import { getUsableData, type QueryResult } from '../QueryFallback';
import { Typography } from '../Typography';
import { HEADER_MAX_FONT_SCALE } from './ScreenFrame';
import { useIsSlow } from './useIsSlow';

const formatRunCount = (count: number) => pluralize('run', count, true);

function describeDataAge(query: QueryResult | undefined, now: number): string | false {
  const ageMs = now - (query?.fulfilledTimeStamp || now);
  return ageMs >= MINUTE_MS && `Updated ${formatDuration(ageMs)} ago.`;
}

function useBannerContent(query: QueryResult | undefined) {
  const now = useNow();
  const isOnline = useIsOnline();
  const unsentRuns = useUnsentRuns();
  const isSendingSlowly = useIsSlow(unsentRuns.length > 0);
  const failedCount = unsentRuns.filter(run => run.syncState !== 'local').length;
  // `error`, unlike `isError`, stays set while the query is retried, so the banner does not blink.
  const isStale = query?.error !== undefined && getUsableData(query) !== undefined;

  if (failedCount > 0) {
    return {
      icon: CloudAlertIcon,
      isFailure: true,
      text: `${formatRunCount(failedCount)} failed to sync. Tap to review.`,
    };
  }
  if (!isOnline || isStale) {
    const sentences = [
      isOnline ? 'Server not answering.' : 'Offline.',
      unsentRuns.length > 0 &&
        `${formatRunCount(unsentRuns.length)} ${pluralize('is', unsentRuns.length)} saved on this phone.`,
      describeDataAge(query, now),
    ];
    return { icon: CloudOffIcon, text: sentences.filter(Boolean).join(' ') };
  }
  return isSendingSlowly
    ? { icon: RefreshCwIcon, text: `Sending ${formatRunCount(unsentRuns.length)}…` }
    : null;
}

/** Says when the phone is offline, how old the data is, and what is waiting to sync. */
export function ConnectionBanner({ query }: { query?: QueryResult }) {
  const navigation = useAppNavigation();
  const content = useBannerContent(query);
  if (!content) return null;
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      className={clsx(
        'mx-page mb-3 min-h-target flex-row items-center gap-3 rounded-input px-4 py-2 active:opacity-70',
        content.isFailure ? 'bg-danger' : 'bg-iron',
      )}
    >
      <Icon icon={content.icon} color="surface" />
      <Typography
        variant="label"
        color="surface"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        className="flex-1"
      >
        {content.text}
      </Typography>
      <Icon icon={ChevronRightIcon} color="surface" size="inline" />
    </Pressable>
  );
}
