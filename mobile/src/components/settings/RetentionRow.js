import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RETENTION_MONTHS } from '../../config/settings.js';
import { useAction } from '../../hooks/useAction.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSetting } from '../../hooks/useSetting.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { ChoiceRow } from './ChoiceRow.js';

/** The retention period. Before a shorter one removes anything, it says what will go. */
export function RetentionRow() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { retention } = useServices();
  const setting = useSetting('retentionMonths');
  const [loss, setLoss] = useState(null);

  const choose = useAction(async (months) => {
    if (months < setting.value) setLoss({ months, ...(await retention.preview(months)) });
    else await setting.change(months);
  });

  return (
    <>
      <ChoiceRow
        title={t('settings.retention.title')}
        detail={t('settings.retention.detail')}
        options={RETENTION_MONTHS}
        labelOf={(count) => t('settings.months', { count })}
        setting={{ value: setting.value, change: choose.run, error: choose.error ?? setting.error }}
      />
      {loss ? (
        <ConfirmSheet
          title={t('settings.retention.question', { months: loss.months })}
          message={t('settings.retention.loss', {
            count: loss.meetingCount,
            size: formats.bytes(loss.bytes),
          })}
          confirmLabel={t(`settings.retention.${loss.meetingCount > 0 ? 'confirm' : 'shorten'}`)}
          onConfirm={() => setting.change(loss.months)}
          onClose={() => setLoss(null)}
        />
      ) : null}
    </>
  );
}
