import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { getCountryName } from '@/domain/countries';

import { CountryPicker } from './CountryPicker';
import { Flag } from './Flag';
import { ListRow } from './ListRow';

interface DestinationRowProps {
  value: string;
  onChange: (countryCode: string) => void;
}

export function DestinationRow({ value, onChange }: DestinationRowProps) {
  const { t, i18n } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = () => setIsPickerVisible(false);

  return (
    <>
      <ListRow
        leading={<Flag countryCode={value} />}
        title={getCountryName(value, i18n.language)}
        subtitle={t('trips.destination')}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <Modal
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={closePicker}
        >
          <CountryPicker
            selectedCode={value}
            onClose={closePicker}
            onSelect={(countryCode) => {
              closePicker();
              onChange(countryCode);
            }}
          />
        </Modal>
      )}
    </>
  );
}
