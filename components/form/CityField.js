import { useState } from 'react';
import { useController } from 'react-hook-form';

import { getCity, searchCities } from 'kiezrun-functions/domain/cities';

import { useModal } from '../../contexts/ModalContext';
import { FullScreenOverlay } from '../FullScreenOverlay';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { SearchInput } from './SearchInput';
import { SelectBox } from './SelectBox';

function CityList({ onSelect }) {
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <>
      <SearchInput label="Search cities" value={searchQuery} onChangeText={setSearchQuery} />
      <List
        data={searchCities(searchQuery)}
        renderItem={({ item: city }) => (
          <ListRow
            icon="location-outline"
            title={city.name}
            accessory={<Text color="textMuted">{city.countryCode}</Text>}
            onPress={() => onSelect(city.id)}
          />
        )}
        empty={{ icon: 'search', title: 'No such city', message: 'Pick the nearest larger one.' }}
      />
    </>
  );
}

function CityPicker({ title, onChange, onClose }) {
  function selectCity(cityId) {
    onChange(cityId);
    onClose();
  }
  return (
    <FullScreenOverlay title={title} onClose={onClose}>
      <CityList onSelect={selectCity} />
    </FullScreenOverlay>
  );
}

export function CityField({ name, label }) {
  const { showModal } = useModal();
  const { field } = useController({ name });
  return (
    <FieldFrame label={label}>
      <SelectBox
        label={label}
        valueText={getCity(field.value).name}
        onPress={() => showModal(CityPicker, { title: label, onChange: field.onChange })}
      />
    </FieldFrame>
  );
}
