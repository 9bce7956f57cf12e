import type { LabelPart } from '@noonplate/contracts';
import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { SettingsRow } from '@/components/base/SettingsRow';
import { QueryView } from '@/components/feedback/QueryView';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabelParts, useOpenLabels } from '@/hooks/useKitchen';
import { colors, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

interface LabelPartRowProps {
  date: string;
  part: LabelPart;
}

function LabelPartRow({
  date,
  part: { dishId, partNumber, labelCount },
}: LabelPartRowProps): ReactElement {
  const isOnline = useIsOnline();
  const {
    mutate: openLabels,
    isPending,
    isSuccess,
  } = useOpenLabels(date, { dishId, partNumber });
  const badge = isSuccess ? (
    <Badge label="Opened" tone="success" style={styles.badge} />
  ) : undefined;
  return (
    <SettingsRow
      icon="printer"
      title={`Batch ${partNumber}`}
      subtitle={formatCount(labelCount, 'label')}
      trailing={
        isPending ? <ActivityIndicator color={colors.textSecondary} /> : badge
      }
      isDisabled={!isOnline || isPending}
      onPress={() => openLabels()}
    />
  );
}

interface LabelPartsSheetProps {
  date: string;
  /** Every dish when undefined. */
  dishId: string | undefined;
  title: string;
  onClose: () => void;
}

export function LabelPartsSheet({
  date,
  dishId,
  title,
  onClose,
}: LabelPartsSheetProps): ReactElement {
  const partsQuery = useLabelParts(date, dishId);
  return (
    <ModalSheet
      isVisible
      title={title}
      subtitle="Each batch opens as its own PDF."
      onClose={onClose}>
      <QueryView query={partsQuery}>
        {parts => (
          <View>
            {parts.map((part, index) => (
              <Fragment key={`${part.dishId} ${part.partNumber}`}>
                {part.dishId !== parts[index - 1]?.dishId && (
                  <AppText
                    role="heading"
                    variant="captionStrong"
                    color="textSecondary"
                    style={index > 0 && styles.heading}>
                    {part.dishName}
                  </AppText>
                )}
                <LabelPartRow date={date} part={part} />
              </Fragment>
            ))}
          </View>
        )}
      </QueryView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  badge: { alignSelf: 'center' },
});
