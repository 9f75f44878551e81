import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GradientBackground } from '@/components/GradientBackground';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme';

function SourceRow({ title, url }: { title: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      title={title}
      trailing={<Icon name="open-in-new" size={20} />}
      onPress={() => openUrl(url)}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { appShell } = useServices();

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <GradientBackground style={styles.banner}>
        <Logo size={64} />
        <AppText variant="titleLarge" color="onGradient" isCentered>
          {t('common.appName')}
        </AppText>
        <AppText color="onGradient">{t('about.version', { version: appShell.version })}</AppText>
      </GradientBackground>
      <SectionHeader title={t('about.disclaimerTitle')} />
      <Card>
        <AppText>{t('about.disclaimer')}</AppText>
      </Card>
      <SectionHeader title={t('about.sourcesTitle')} />
      <RowGroup>
        <SourceRow title={t('about.whoCanApply')} url={t('common.officialGuidanceUrl')} />
        <SourceRow title={t('about.calculator')} url={t('about.calculatorUrl')} />
      </RowGroup>
      <SectionHeader title={t('about.privacyTitle')} />
      <Card>
        <AppText>{t('about.privacy')}</AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.large },
});
