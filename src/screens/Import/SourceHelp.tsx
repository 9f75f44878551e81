import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

const I94_STEPS = ['open', 'search', 'copy'] as const;

export function SourceHelp() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const openUrl = useOpenUrl();

  return (
    <>
      <SectionHeader title={t('importTrips.i94.title')} />
      <Card style={styles.stepsCard}>
        {I94_STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <Badge label={formatNumber(index + 1)} />
            <AppText style={styles.stepText}>{t(`importTrips.i94.steps.${step}`)}</AppText>
          </View>
        ))}
        <Button
          variant="text"
          icon="open-in-new"
          label={t('importTrips.i94.openWebsite')}
          onPress={() => openUrl(t('importTrips.i94.url'))}
        />
      </Card>
      <SectionHeader title={t('importTrips.spreadsheet.title')} />
      <Card>
        <AppText>{t('importTrips.spreadsheet.message')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stepsCard: { paddingBottom: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1 },
});
