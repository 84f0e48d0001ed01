import { useAppNavigation } from '../../hooks/useNavigation';
import { IconButton } from '../IconButton';
import { BellIcon } from '../icons';

export function InboxButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={BellIcon}
      label="Inbox"
      isOutlined
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
