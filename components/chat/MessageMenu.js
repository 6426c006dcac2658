import { useNavigation } from '@react-navigation/native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useShowToast } from '../../contexts/ToastContext';
import { MenuSheet } from '../MenuSheet';

export function MessageMenu({ row, conversationId, onClose }) {
  const navigation = useNavigation();
  const { system } = useAdapters();
  const showToast = useShowToast();

  async function copyMessage() {
    await system.copyText(row.body);
    showToast({ text: 'Copied.' });
  }

  const reportParams = { targetType: 'message', targetId: row.id, conversationId };
  const items = [
    { icon: 'copy-outline', title: 'Copy', onPress: copyMessage },
    !row.isOwn && {
      icon: 'flag-outline',
      title: 'Report message',
      isDestructive: true,
      onPress: () => navigation.navigate('Report', reportParams),
    },
  ];
  return <MenuSheet title={row.body} items={items} onClose={onClose} />;
}
