import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { DestinationRow } from '@/components/DestinationRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { TabHeader } from '@/components/TabHeader';
import { useSignOut } from '@/hooks/useSignOut';

import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

/** The navigator replaces this screen with the tabs as soon as a profile exists. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitForm } = useProfileForm();
  const signOut = useSignOut();
  const { isInCanada, destination } = form.values;

  return (
    <Screen
      header={<TabHeader title={t('profile.setupTitle')} />}
      footer={
        <Button
          label={t('profile.start')}
          isDisabled={form.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t('profile.setupIntro')}
      </AppText>
      <ProfileFields form={form}>
        <RowGroup>
          <SwitchRow
            title={t('profile.inCanada')}
            value={isInCanada}
            onChange={(value) => void form.setFieldValue('isInCanada', value)}
          />
          {!isInCanada && (
            <DestinationRow
              value={destination}
              onChange={(code) => void form.setFieldValue('destination', code)}
            />
          )}
        </RowGroup>
        {!isInCanada && (
          <DateField {...bindField(form, 'departureDate')} label={t('profile.departureDate')} />
        )}
      </ProfileFields>
      <Button variant="text" label={t('more.signOut')} onPress={signOut} />
      <Button
        variant="dangerText"
        label={t('more.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
