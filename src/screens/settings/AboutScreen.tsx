import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { RootScreenProps } from '@/navigators/types';
import { spacing } from '@/theme';

const LICENCES = ['mapData', 'icons', 'software'] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={styles.brand}>
        <BrandMark size={84} />
        <AppText variant='heading' align='center' style={styles.tagline}>
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant='caption' color='textMuted'>
          {t('settings.about.version', {
            version: Constants.expoConfig?.version ?? '',
          })}
        </AppText>
      </View>

      <SectionTitle title={t('settings.about.privacyTitle')} />
      <Card layout='rows'>
        <ListRow
          icon='cellphone-lock'
          tone='success'
          title={t('settings.about.privacy.rides.title')}
          subtitle={t('settings.about.privacy.rides.message')}
        />
        <ListRow
          icon='incognito'
          tone='success'
          title={t('settings.about.privacy.reports.title')}
          subtitle={t('settings.about.privacy.reports.message')}
        />
      </Card>

      <SectionTitle title={t('settings.about.licencesTitle')} />
      <Card layout='rows'>
        {LICENCES.map((name) => (
          <ListRow
            key={name}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: spacing.md },
  tagline: { marginTop: spacing.md },
});
