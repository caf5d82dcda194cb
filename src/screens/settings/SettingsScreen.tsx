import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadSheet } from '@/components/download/DownloadSheet';
import { useDownload } from '@/components/download/useDownload';
import { LanguageField } from '@/components/settings/LanguageField';
import { Columns, ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';

const ALL_DATA_FILE = {
  path: '/business/export',
  fileName: 'pawtally-all-data.zip',
  mimeType: 'application/zip',
};

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { business, branches } = useSession();
  const { billing } = useServices();
  const download = useDownload();
  const taxSummary = t(business.pricesIncludeTax ? 'settings.tax.included' : 'settings.tax.added', {
    rate: format.quantity(business.taxRate),
  });

  const businessSection = (
    <>
      <SectionHeader title={t('settings.sections.business')} />
      <ListCard>
        <ListRow
          icon="business-outline"
          title={t('settings.business.title')}
          subtitle={business.name}
          onPress={() => navigate('BusinessSettings')}
        />
        <ListRow
          icon="storefront-outline"
          title={t('settings.branches.title')}
          subtitle={branches.map(({ name }) => name).join(', ')}
          onPress={() => navigate('Branches')}
        />
        <ListRow
          icon="calculator-outline"
          title={t('settings.tax.title')}
          subtitle={taxSummary}
          onPress={() => navigate('TaxSettings')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('settings.categories.title')}
          subtitle={t('settings.categories.summary')}
          onPress={() => navigate('CashCategories')}
        />
        {billing && (
          <ListRow
            icon="ribbon-outline"
            title={t('settings.subscription.title')}
            subtitle={t('settings.subscription.summary')}
            onPress={() => navigate('Subscription')}
          />
        )}
      </ListCard>
    </>
  );
  const recordsAndDeviceSections = (
    <>
      <SectionHeader title={t('settings.sections.records')} />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('settings.log.title')}
          subtitle={t('settings.log.summary')}
          onPress={() => navigate('ChangeLog')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.export.title')}
          subtitle={t('settings.export.summary')}
          onPress={() => download.start(ALL_DATA_FILE)}
        />
      </ListCard>

      <SectionHeader title={t('settings.sections.device')} />
      <LanguageField />
    </>
  );

  return (
    <Screen title={t('navigation.destinations.Settings')}>
      <Columns main={businessSection} side={recordsAndDeviceSections} />
      <DownloadSheet download={download} />
    </Screen>
  );
}
