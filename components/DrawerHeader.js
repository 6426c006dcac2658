import { Header } from './Header';
import { MenuButton } from './MenuButton';

export function DrawerHeader({ title, trailing }) {
  return <Header isLarge leading={<MenuButton />} title={title} trailing={trailing} />;
}
