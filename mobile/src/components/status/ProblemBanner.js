import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useRuntime.js';
import { Banner } from '../common/Banner.js';

/** An unexpected failure of work in the background, until the member has taken note. */
export function ProblemBanner() {
  const { t } = useTranslation();
  const { dismissProblem } = useServices();
  const detail = useSelector((state) => state.problem.message);
  if (detail === null) return null;
  return (
    <Banner
      tone="error"
      message={t('errors.unexpected', { detail })}
      action={{ label: t('status.understood'), onPress: dismissProblem }}
    />
  );
}
