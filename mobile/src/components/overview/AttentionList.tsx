import type { Metro, Overview } from '@noonplate/contracts';
import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { TitledSection } from '@/components/layout/TitledSection';
import { useOtherMetros } from '@/hooks/useOverview';
import { selectedMetroIdAtom } from '@/store/selectedMetro';
import { spacing } from '@/theme';
import { type AttentionActions, buildAttentionRows } from './attentionRows';
import { LateJobsSheet, MissingMenusSheet } from './AttentionSheets';

interface AttentionListProps {
  metro: Metro;
  overview: Overview;
  navigation: AttentionActions['navigation'];
}

export function AttentionList({
  metro,
  overview,
  navigation,
}: AttentionListProps): ReactElement {
  const [sheetName, setSheetName] = useState<'jobs' | 'menus'>();
  const selectMetro = useSetAtom(selectedMetroIdAtom);
  const otherMetros = useOtherMetros(metro.id);
  const rows = buildAttentionRows(metro, overview, otherMetros, {
    navigation,
    selectMetro,
    openLateJobs: () => setSheetName('jobs'),
    openMissingMenus: () => setSheetName('menus'),
  });
  const sheetProps = { overview, onClose: () => setSheetName(undefined) };

  return (
    <>
      {rows.length === 0 ? (
        <Notice tone="success" message="Nothing needs your attention." />
      ) : (
        <TitledSection title="Needs attention">
          <Card variant="highlighted" padding="none">
            <View style={styles.rows}>
              {rows.map(({ key, ...rowProps }) => (
                <SettingsRow key={key} {...rowProps} />
              ))}
            </View>
          </Card>
        </TitledSection>
      )}
      {sheetName === 'jobs' && <LateJobsSheet {...sheetProps} />}
      {sheetName === 'menus' && <MissingMenusSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
