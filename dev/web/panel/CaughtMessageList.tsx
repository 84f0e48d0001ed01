import axios from 'axios';
import { useEffect, useState } from 'react';
import { BellIcon, MailIcon } from '../../../components/icons';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Typography } from '../../../components/Typography';
import { ignoreFailure } from '../../../services/json-storage';
import { CAUGHT_MESSAGES_PATH, type CaughtMessage } from '../../caught-message';
import { API_URL } from '../preview-settings';

const POLL_INTERVAL_MS = 2000;
const MAX_LISTED_MESSAGES = 20;

function openMail(html: string) {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function CaughtMessageList() {
  const [messages, setMessages] = useState<CaughtMessage[]>([]);

  useEffect(() => {
    const loadMessages = async () =>
      setMessages((await axios.get<CaughtMessage[]>(API_URL + CAUGHT_MESSAGES_PATH)).data);
    const interval = setInterval(() => ignoreFailure(loadMessages()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  if (messages.length === 0)
    return (
      <Typography variant="caption">Mail and push that the server sends appear here.</Typography>
    );
  return (
    <RowGroup>
      {messages
        .slice(-MAX_LISTED_MESSAGES)
        .reverse()
        .map(({ title, to, text, html }, index) =>
          html ? (
            <ListRow
              key={index}
              title={title}
              subtitle={to}
              icon={MailIcon}
              onPress={() => openMail(html)}
            />
          ) : (
            <ListRow key={index} title={title} subtitle={text} icon={BellIcon} />
          ),
        )}
    </RowGroup>
  );
}
