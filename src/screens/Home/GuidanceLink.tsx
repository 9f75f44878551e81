import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { ScalePressable } from '@/components/ScalePressable';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { MIN_TOUCH_SIZE } from '@/theme';

/** The disclaimer is part of the link, which gives the short link text a full-size target. */
export function GuidanceLink() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ScalePressable
      role="link"
      onPress={() => openUrl(t('common.officialGuidanceUrl'))}
      style={styles.link}
    >
      <EstimateDisclaimer />
      <AppText variant="labelMedium" color="primary" isCentered>
        {t('common.officialGuidance')}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
