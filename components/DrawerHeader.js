import { Header } from './Header';
import { MenuButton } from './MenuButton';

export function DrawerHeader(headerProps) {
  return <Header isLarge leading={<MenuButton />} {...headerProps} />;
}
