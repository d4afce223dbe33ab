import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { COLORS } from '../../theme/index.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Icon } from '../common/Icon.js';
import { NonPublicBadge } from '../common/NonPublicBadge.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Row.js';
import { RowWithButton } from '../common/RowWithButton.js';
import { Wrap } from '../common/Wrap.js';
import { PaperBadges } from './PaperBadges.js';

/**
 * Opens a paper in the viewer. `among` names its meeting and item, or its news item. `source`
 * tells the member where it belongs, in a list that does not.
 */
export function PaperRow({ paper, among, source }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { downloads } = useServices();
  const retry = useAction(() => downloads.request(paper.id));
  const retryButton = { label: t('common.retry'), icon: 'refresh', onPress: retry.run };
  const kind = t(`council.kinds.${paper.kind}`);

  return (
    <RowWithButton button={paper.downloadState === 'failed' ? retryButton : null}>
      <Row
        leading={<Icon name="document-text-outline" size={28} color={COLORS.primary} />}
        title={paper.title}
        detail={source}
        onPress={() => router.navigate(ROUTES.viewer({ ...among, documentId: paper.id }))}
      >
        <Wrap>
          <AppText variant="detail">
            {joinDetails(
              kind === paper.title ? null : kind,
              t('council.pageCount', { count: paper.pageCount }),
              formats.bytes(paper.sizeBytes),
            )}
          </AppText>
          {paper.isPublic ? null : <NonPublicBadge />}
          <PaperBadges papers={[paper]} />
        </Wrap>
        <ErrorBanner error={retry.error} />
      </Row>
    </RowWithButton>
  );
}
