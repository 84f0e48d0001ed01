import { View } from 'react-native';
import { isTransientError, toApiError } from '../services/api-error';
import { CloudAlertIcon, CloudOffIcon, LockIcon, SearchIcon } from './icons';
import { Spinner } from './Spinner';
import { StatusMessage } from './StatusMessage';

/** The part of an RTK Query hook's result that the kit reads. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isError: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** Cached data outlives a network failure, but not a refusal such as a 403 or 404. */
export function getUsableData<Data>({
  currentData,
  isError,
  error,
}: QueryResult<Data>): Data | undefined {
  return isError && !isTransientError(toApiError(error)) ? undefined : currentData;
}

/** The loading, offline, not-allowed, not-found or error state of a query without usable data. */
export function QueryFallback({ query }: { query: QueryResult }) {
  if (!query.isError)
    return (
      <View className="py-16">
        <Spinner />
      </View>
    );

  const { status, message } = toApiError(query.error);
  const retryAction = { label: 'Try again', onPress: query.refetch };
  switch (status) {
    case null:
      return (
        <StatusMessage
          icon={CloudOffIcon}
          tone="neutral"
          title="No connection"
          message="This is not saved on this phone yet. It will load once you are connected."
          action={retryAction}
        />
      );
    case 403:
      return (
        <StatusMessage
          icon={LockIcon}
          tone="neutral"
          title="Not allowed"
          message="Ask an owner or your manager if you need access."
        />
      );
    case 404:
      return (
        <StatusMessage
          icon={SearchIcon}
          tone="neutral"
          title="Not found"
          message="It may have been removed. Go back to see the latest list."
        />
      );
    default:
      return (
        <StatusMessage
          icon={CloudAlertIcon}
          tone="danger"
          title="This did not load"
          message={message}
          action={retryAction}
        />
      );
  }
}
