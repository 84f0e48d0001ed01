import { formatDateTime } from '@sidetowel/shared';
import { UserIcon } from '../../components/icons';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { useNow } from '../../hooks/useNow';

interface AuthorRowProps extends Pick<ListRowProps, 'children' | 'onPress'> {
  run: { authorName: string; submittedAt: string; receivedAt?: string; timeZone: string };
}

/** Who submitted a run and when, with the time of its arrival where that differs. */
export function AuthorRow({ run, ...rowProps }: AuthorRowProps) {
  const now = useNow();
  const { authorName, submittedAt, receivedAt = submittedAt, timeZone } = run;
  const submittedText = formatDateTime(submittedAt, timeZone, now);
  const receivedText = formatDateTime(receivedAt, timeZone, now);
  const lines = [`Submitted ${submittedText}`];
  if (receivedText !== submittedText) lines.push(`Received ${receivedText}`);
  return <ListRow title={authorName} subtitle={lines.join('\n')} icon={UserIcon} {...rowProps} />;
}
