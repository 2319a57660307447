import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { NavigationRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { space } from '../../theme/tokens';
import { InformationPage } from './InformationPage';
import catalogJson from './licenceCatalog.json';
import type { LicenceCatalog, LicenceGroup } from './licenceTypes';

const catalog: LicenceCatalog = catalogJson;

function getNames({ attributions }: LicenceGroup): string[] {
  return attributions.flatMap(({ names }) => names);
}

export function LicencesScreen() {
  const { t } = useTranslation('information', { keyPrefix: 'licences' });

  function renderWork(group: LicenceGroup) {
    const name = getNames(group).join(', ');
    return <LicenceRow key={name} label={name} value={group.licenceId} group={group} />;
  }

  return (
    <InformationPage title={t('title')} lead={t('lead')}>
      <SectionHeading style={styles.firstHeading}>{t('sections.fonts')}</SectionHeading>
      {catalog.fonts.map(renderWork)}
      <SectionHeading>{t('sections.icons')}</SectionHeading>
      {catalog.icons.map(renderWork)}
      <SectionHeading>{t('sections.libraries')}</SectionHeading>
      {catalog.libraries.map((group) => (
        <LicenceRow
          key={group.licenceId}
          label={group.licenceId}
          value={t('libraryCount', { count: getNames(group).length })}
          group={group}
        />
      ))}
    </InformationPage>
  );
}

interface LicenceRowProps {
  label: string;
  value: string;
  group: LicenceGroup;
}

/** Opens a sheet with the copyright notices of `group`, followed by the terms. */
function LicenceRow({ label, value, group }: LicenceRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NavigationRow label={label} value={value} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        subtitle={value}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.licence}>
          {group.attributions.map(({ names, copyright }) => (
            <View key={copyright} accessible tabIndex={0}>
              <AppText variant="label">{names.join(', ')}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {copyright}
              </AppText>
            </View>
          ))}
          <AppText variant="footnote" color="textSecondary">
            {catalog.texts[group.licenceId]}
          </AppText>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  firstHeading: { marginTop: 0 },
  licence: { gap: space.md, paddingTop: space.sm },
});
