import { useTranslation } from 'react-i18next';
import { ColumnList } from '../../../src/components/common/Column.js';
import { EmptyState } from '../../../src/components/common/EmptyState.js';
import { Loaded } from '../../../src/components/common/Loaded.js';
import { NewsCard } from '../../../src/components/council/NewsCard.js';
import { Screen } from '../../../src/components/shell/Screen.js';
import { SECTIONS } from '../../../src/config/sections.js';
import { listNews } from '../../../src/db/news.js';
import { useStored } from '../../../src/hooks/useStored.js';

export default function NewsRoute() {
  const { t } = useTranslation();
  const result = useStored(listNews);
  const empty = (
    <EmptyState {...SECTIONS.news} message={t('council.news.none')} hint={t('council.news.hint')} />
  );
  return (
    <Screen section="news">
      <Loaded result={result}>
        {(news) => (
          <ColumnList
            data={news}
            renderItem={({ item }) => <NewsCard news={item} />}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </Screen>
  );
}
