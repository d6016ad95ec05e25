import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { Notice } from '../../../components/common/Notice';
import { Tag } from '../../../components/common/Tag';
import type { EvidenceWithLinks } from '../../../database/evidence/evidenceQueries';
import { hasErrorCode } from '../../../domain/errors';
import type { QueryState } from '../../../hooks/useDatabaseQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDuration, joinDetails } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

/** The details below the picture. Its height is fixed, so that paging does not move the picture. */
export function EvidenceCaption({ query }: { query: QueryState<EvidenceWithLinks> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: evidence, error } = query;

  // The row of a deleted item is gone a moment before the pager moves on.
  if (error !== null && !hasErrorCode(error, 'recordNotFound')) {
    const action = { label: t('common.tryAgain'), onPress: query.refetch };
    return (
      <View style={styles.panel}>
        <Notice tone="error" text={t('errors.loadFailed')} action={action} />
      </View>
    );
  }
  if (evidence === undefined) {
    return <View style={styles.panel} />;
  }

  const { category, capturedAt, durationSec, caption, assets } = evidence;
  const assetsText = assets.map(({ code, name }) => `${code} ${name}`).join(', ');
  return (
    <ScrollView key={evidence.id} style={styles.panel} contentContainerStyle={styles.content}>
      <View style={layoutStyles.row}>
        <Tag label={t(`category.${category}`)} tone={category === 'defect' ? 'error' : 'primary'} />
        <AppText variant="secondary" style={layoutStyles.shrink}>
          {joinDetails([
            formatDateTime(capturedAt),
            durationSec !== null && formatDuration(durationSec),
          ])}
        </AppText>
      </View>
      {caption !== null && <AppText>{caption}</AppText>}
      {assets.length > 0 ? (
        <IconLabel icon="link-variant" text={assetsText} numberOfLines={0} />
      ) : (
        <IconLabel icon="link-variant-off" text={t('evidence.noLinkedAssets')} numberOfLines={0} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { height: 104, flexGrow: 0 },
  content: { gap: SPACING.sm },
});
