import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';

export function PostRunButton() {
  const navigation = useNavigation();
  return (
    <Button isCompact icon="add" label="Post" onPress={() => navigation.navigate('PostRun')} />
  );
}
