import { ScrollView, View } from 'react-native';

import { INFO_PAGES } from '../../constants/infoPages';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { BulletList } from '../BulletList';
import { FullScreenOverlay } from '../FullScreenOverlay';
import { SectionTitle } from '../SectionTitle';

/** `pageName` is a key of `INFO_PAGES`. */
export function InfoPage({ pageName, onClose }) {
  const { operatorName, operatorAddress, supportEmail } = useAdapters().appInfo;
  const contentStyle = useScrollContentStyle();
  const { title, sections } = INFO_PAGES[pageName];

  const operatorDetails = [operatorName, operatorAddress, supportEmail].filter(Boolean);
  const hasOperatorSection = pageName === 'privacy' && operatorDetails.length > 0;
  const allSections = {
    ...sections,
    ...(hasOperatorSection && { 'Who runs Kiezrun': operatorDetails }),
  };

  return (
    <FullScreenOverlay title={title} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        {Object.entries(allSections).map(([sectionTitle, items]) => (
          <View key={sectionTitle}>
            <SectionTitle>{sectionTitle}</SectionTitle>
            <BulletList items={items} />
          </View>
        ))}
      </ScrollView>
    </FullScreenOverlay>
  );
}
