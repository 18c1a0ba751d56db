import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBellStatus } from '@/hooks/bell/useBellStatus';
import { useSettingsScreen } from '@/hooks/settings/useSettingsScreen';

import { AccountSection } from './AccountSection';
import { StorageRow } from './StorageRow';

const UNITS = ['km', 'mi'] as const;
const THEME_MODES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();

  const navigation = useNavigation();
  const bellStatus = useBellStatus();
  const {
    settings,
    bellName,
    locationAccess,
    changeSettings,
    changeLocationAccess,
  } = useSettingsScreen();
  const chevron = <Icon name='chevron-right' color='textMuted' />;

  return (
    <Screen isTab header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <Card layout='rows'>
        <ListRow
          icon={bellStatus.icon}
          tone={bellName ? bellStatus.tone : 'primary'}
          title={bellName ?? t('bell.pairing.idle.title')}
          subtitle={bellStatus.description}
          detail={chevron}
          onPress={() => navigation.navigate('Bell')}
        />
      </Card>

      <SectionTitle title={t('settings.preferences')} />
      <Card layout='rows'>
        <SwitchRow
          title={t('settings.voice.title')}
          subtitle={t('settings.voice.message')}
          value={settings.voicePrompts}
          onChange={(voicePrompts) => changeSettings({ voicePrompts })}
        />
        <ChoiceRow
          label={t('settings.units.title')}
          options={UNITS.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
          }))}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
        <ChoiceRow
          label={t('settings.theme.title')}
          options={THEME_MODES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={settings.themeMode}
          onChange={(themeMode) => changeSettings({ themeMode })}
        />
      </Card>

      <SectionTitle title={t('settings.account')} />
      <AccountSection />

      <SectionTitle title={t('settings.phone')} />
      <Card layout='rows'>
        <ListRow
          icon='map-marker-outline'
          tone={locationAccess === 'off' ? 'warning' : 'primary'}
          title={t('settings.location.title')}
          subtitle={t(`settings.location.${locationAccess}`)}
          detail={chevron}
          onPress={changeLocationAccess}
        />
        <StorageRow />
        <ListRow
          icon='information-outline'
          title={t('settings.about.title')}
          subtitle={t('settings.about.summary')}
          detail={chevron}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
