import { useNavigation } from '@react-navigation/native';

import { Header } from './Header';
import { IconButton } from './IconButton';

export function StackHeader({ isForm = false, ...headerProps }) {
  const navigation = useNavigation();
  return (
    <Header
      leading={
        <IconButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={isForm ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
      }
      {...headerProps}
    />
  );
}
