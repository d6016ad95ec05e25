import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { DelimiterControl } from '../../components/common/DelimiterControl';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/SectionHeader';
import { APPEARANCES, LANGUAGES } from '../../domain/settings';
import { useServiceContext } from '../../hooks/useSession';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { layoutStyles } from '../../theme/layoutStyles';
import { ChoiceRow } from './components/ChoiceRow';
import { DataSection } from './components/DataSection';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServiceContext();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <SectionHeader title={t('settings.delimiter')} />
        <DelimiterControl
          label={t('settings.delimiter')}
          value={settings.delimiter}
          onChange={(delimiter) => void saveSettings({ delimiter })}
        />
        <RowGroup>
          <ChoiceRow
            icon="translate"
            title={t('settings.language')}
            options={LANGUAGE_CHOICES.map((value) => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={settings.language}
            onChange={(language) => void saveSettings({ language })}
          />
          <ChoiceRow
            icon="theme-light-dark"
            title={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => void saveSettings({ appearance })}
          />
        </RowGroup>
        <DataSection lastBackupAt={settings.lastBackupAt} />
        <SectionHeader title={t('settings.aboutHeading')} />
        <AppText variant="secondary">{t('common.disclaimer')}</AppText>
        <SectionHeader title={t('settings.privacyHeading')} />
        <AppText variant="secondary">{t('settings.privacy')}</AppText>
        <AppText variant="caption" style={layoutStyles.centeredText}>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
