import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { FUTURE_MONTHS } from '../../config/settings.js';
import { countSelectedBodies } from '../../db/bodyFilter.js';
import { useSetting } from '../../hooks/useSetting.js';
import { useStored } from '../../hooks/useStored.js';
import { Group } from '../common/Group.js';
import { ChoiceRow } from './ChoiceRow.js';
import { RetentionRow } from './RetentionRow.js';
import { ValueRow } from './ValueRow.js';

export function MeetingSettings() {
  const { t } = useTranslation();
  const futureMonths = useSetting('futureMonths');
  const { data: bodies } = useStored(countSelectedBodies);
  const isFiltered = bodies?.selected < bodies?.total;

  return (
    <Group title={t('common.sections.meetings')}>
      <RetentionRow />
      <ChoiceRow
        title={t('settings.future.title')}
        detail={t('settings.future.detail')}
        options={FUTURE_MONTHS}
        labelOf={(count) => t('settings.months', { count })}
        setting={futureMonths}
      />
      <ValueRow
        title={t('settings.filter.title')}
        detail={t('settings.filter.detail')}
        value={
          bodies ? t(isFiltered ? 'settings.filter.some' : 'settings.filter.every', bodies) : ''
        }
        onPress={() => router.navigate(ROUTES.meetingFilter())}
      />
    </Group>
  );
}
